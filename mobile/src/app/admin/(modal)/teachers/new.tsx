export { InviteTeacherScreen as default } from '@/components/teachers/InviteTeacherScreen';
