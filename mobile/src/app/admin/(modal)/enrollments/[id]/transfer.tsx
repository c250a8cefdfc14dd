export { TransferScreen as default } from '@/components/enrollments/TransferScreen';
