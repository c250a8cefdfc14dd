import type { ReactElement } from 'react';

import { TeacherHomeScreen } from '@/components/agenda/TeacherHomeScreen';

export default function TeacherHomeRoute(): ReactElement {
  return <TeacherHomeScreen />;
}
