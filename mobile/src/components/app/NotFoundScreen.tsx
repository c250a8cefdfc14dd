import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be incomplete, or meant for a newer version of Classtally."
        action={{ label: 'Go to home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
