export { ArchiveStudentScreen as default } from '@/components/students/ArchiveStudentScreen';
