export { TeachingGroupListScreen as default } from '@/components/groups/TeachingGroupListScreen';
