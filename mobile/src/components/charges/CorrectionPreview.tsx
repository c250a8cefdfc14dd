import type { ReactElement } from 'react';

import type { LedgerEffect } from '@/api/schema';
import { LedgerChangePreview } from '@/components/ledger/LedgerChangePreview';
import { SectionHeader } from '@/components/ui';
import type { LedgerChange } from '@/hooks/useLedgerChange';

import { ChargeChangeList } from './ChargeChangeList';

/** What saving does to each charge, to the balance and to each teacher. */
export function CorrectionPreview({
  change,
}: {
  change: LedgerChange<LedgerEffect, unknown>;
}): ReactElement | null {
  const { preview, previewError, isRefreshing } = change;
  if (!preview && !previewError && !isRefreshing) return null;
  return (
    <>
      <SectionHeader title="When you save" />
      {preview && !previewError && <ChargeChangeList changes={preview.charges} />}
      <LedgerChangePreview change={change} effect={preview} />
    </>
  );
}
