export { EnrollmentDatesScreen as default } from '@/components/enrollments/EnrollmentDatesScreen';
