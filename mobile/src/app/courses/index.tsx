export { CoursePickerScreen as default } from '@/components/accounts/CoursePickerScreen';
