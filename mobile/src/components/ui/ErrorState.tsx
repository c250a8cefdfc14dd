import type { ReactElement } from 'react';

import { getErrorMessage, isUnreachable } from '@/api/errors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** Replaces the title after a timeout or 5xx on a device that is online. */
  unreachableTitle?: string;
}

export function ErrorState({ error, onRetry, unreachableTitle }: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  const action = { label: 'Retry', icon: 'refresh', onPress: () => void onRetry() } as const;
  return isOnline ? (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={(isUnreachable(error) && unreachableTitle) || "This didn't load"}
      message={getErrorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title="Not available offline"
      message="This will load as soon as you are connected."
      action={action}
    />
  );
}
