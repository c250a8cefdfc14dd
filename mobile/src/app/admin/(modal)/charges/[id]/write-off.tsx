export { WriteOffScreen as default } from '@/components/charges/WriteOffScreen';
