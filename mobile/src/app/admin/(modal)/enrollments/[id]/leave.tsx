export { LeaveGroupScreen as default } from '@/components/enrollments/LeaveGroupScreen';
