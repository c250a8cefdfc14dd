export { AccessCodesScreen as default } from '@/components/codes/AccessCodesScreen';
