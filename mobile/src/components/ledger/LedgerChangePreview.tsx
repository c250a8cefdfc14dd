import type { ReactElement } from 'react';

import { getErrorMessage, isUnreachable } from '@/api/errors';
import type { LedgerEffect } from '@/api/schema';
import { Banner } from '@/components/ui';
import type { LedgerChange } from '@/hooks/useLedgerChange';

import { LedgerChangedNotice } from './LedgerChangedNotice';
import { LedgerEffectCard } from './LedgerEffectCard';

interface LedgerChangePreviewProps {
  change: LedgerChange<unknown, unknown>;
  /** The effect within `change.preview`. */
  effect: LedgerEffect | undefined;
}

/** The preview of a correction in each of its states. It is empty while the form is incomplete. */
export function LedgerChangePreview({ change, effect }: LedgerChangePreviewProps): ReactElement {
  if (change.previewError) {
    const retryAction = { label: 'Retry', onPress: () => void change.reloadPreview() };
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(change.previewError)}
        action={isUnreachable(change.previewError) ? retryAction : undefined}
      />
    );
  }
  return (
    <>
      {change.hasLedgerChanged && <LedgerChangedNotice />}
      {(effect || change.isRefreshing) && (
        <LedgerEffectCard effect={effect} isRefreshing={change.isRefreshing} />
      )}
    </>
  );
}
