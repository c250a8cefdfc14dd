import type { PropsWithChildren, ReactElement } from 'react';

import { UiProvider } from '@/components/ui';
import { SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** Sheets and dialogs render at UiProvider, so a context that they read belongs above it. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider>
      <SessionProvider>
        <UiProvider>{children}</UiProvider>
      </SessionProvider>
    </ThemeProvider>
  );
}
