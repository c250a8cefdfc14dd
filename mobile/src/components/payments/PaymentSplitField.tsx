import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { PaymentPreview, ProposedSplitLine } from '@/api/schema';
import { Card, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import type { LedgerPreview } from '@/hooks/useLedgerPreview';
import { useMoney } from '@/hooks/useMoney';
import { formatPercent } from '@/utils/percent';

import { describeSettlement, type PaymentFormControl } from './paymentFormModel';
import { createSplitDraft } from './splitDraft';
import { SplitEditor } from './SplitEditor';
import { SplitLines } from './SplitLines';

interface PaymentSplitFieldProps extends LedgerPreview<PaymentPreview> {
  control: PaymentFormControl;
  amountMinor: number;
}

function describeShare(line: ProposedSplitLine): string {
  return `${formatPercent(line.shareBasisPoints)} share`;
}

/** The proposed split of a new payment, which Edit turns into a manual one. */
export function PaymentSplitField({
  control,
  amountMinor,
  preview,
  previewError,
  isRefreshing,
  reloadPreview,
}: PaymentSplitFieldProps): ReactElement {
  const { currency } = useMoney();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'splits' });
  const settlement = preview && !previewError ? describeSettlement(preview, currency, today) : '';

  if (field.value) {
    return (
      <SplitEditor
        draft={field.value}
        onChange={field.onChange}
        totalMinor={amountMinor}
        subtitle={settlement}
        action={{ label: 'Reset', onPress: () => field.onChange(null) }}
        error={fieldState.error?.message}
      />
    );
  }
  if (previewError || !preview) {
    const retryAction = { label: 'Retry', onPress: () => void reloadPreview() };
    return (
      <Card variant="outlined">
        <SectionHeader
          title="Split"
          subtitle={
            previewError ? getErrorMessage(previewError) : 'Enter an amount to see who is credited'
          }
          action={previewError ? retryAction : undefined}
        />
      </Card>
    );
  }

  const editAction = {
    label: 'Edit',
    onPress: () => field.onChange(createSplitDraft(preview.splits, currency)),
  };
  return (
    <View aria-busy={isRefreshing} className={isRefreshing ? 'opacity-50' : 'opacity-100'}>
      <Card variant="outlined">
        <SectionHeader
          title="Split"
          subtitle={settlement}
          action={isRefreshing ? undefined : editAction}
        />
        <SplitLines lines={preview.splits} describeLine={describeShare} />
      </Card>
    </View>
  );
}
