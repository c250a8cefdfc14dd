export { CourseDetailsScreen as default } from '@/components/settings/CourseDetailsScreen';
