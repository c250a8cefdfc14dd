export { EditStudentScreen as default } from '@/components/students/StudentEditorScreen';
