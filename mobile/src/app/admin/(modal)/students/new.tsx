export { NewStudentScreen as default } from '@/components/students/StudentEditorScreen';
