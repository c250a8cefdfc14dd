export { NewChargeScreen as default } from '@/components/charges/NewChargeScreen';
