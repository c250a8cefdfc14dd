export { ChargeScreen as default } from '@/components/charges/ChargeScreen';
