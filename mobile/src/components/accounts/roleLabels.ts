import type { AccountKind, Role } from '@/api/schema';

export const roleLabels: Record<Role | Exclude<AccountKind, 'user'>, string> = {
  admin: 'Admin',
  teacher: 'Teacher',
  student: 'Student',
  parent: 'Parent',
};
