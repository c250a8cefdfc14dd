export { AdjustChargeScreen as default } from '@/components/charges/AdjustChargeScreen';
