export { JoinGroupScreen as default } from '@/components/enrollments/JoinGroupScreen';
