export { CreateCourseScreen as default } from '@/components/accounts/CreateCourseScreen';
