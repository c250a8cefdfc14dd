import type { ReactElement } from 'react';

import { AreaStack } from '@/components/app/AreaStack';
import { SelectedStudentProvider } from '@/contexts/SelectedStudentContext';

export const unstable_settings = { anchor: '(tabs)' };

export default function PortalLayout(): ReactElement {
  return (
    <SelectedStudentProvider>
      <AreaStack />
    </SelectedStudentProvider>
  );
}
