export { TeacherListScreen as default } from '@/components/teachers/TeacherListScreen';
