import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { requireData } from '@/api/client';
import type { PaymentDetail, SplitLineInput } from '@/api/schema';
import { LedgerChangePreview } from '@/components/ledger/LedgerChangePreview';
import {
  Avatar,
  FormScreen,
  ListCard,
  ListRow,
  navigateBack,
  QueryView,
  Screen,
  useToast,
} from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useLedgerChange } from '@/hooks/useLedgerChange';
import { useMoney } from '@/hooks/useMoney';
import { usePayment } from '@/hooks/usePayments';
import { formatDate } from '@/utils/dates';

import { getReceiptTitle } from './receiptDocument';
import { createSplitDraft, toSplitInput } from './splitDraft';
import { SplitEditor } from './SplitEditor';

export function EditSplitScreen({ paymentId }: { paymentId: string }): ReactElement {
  const query = usePayment(paymentId);
  if (query.data) return <SplitForm payment={query.data} />;
  return (
    <Screen variant="modal" title="Edit split">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function SplitForm({ payment }: { payment: PaymentDetail }): ReactElement {
  const { currency, formatMoney } = useMoney();
  const client = useApiClient();
  const today = useToday();
  const toast = useToast();
  const form = useForm({ defaultValues: { splits: createSplitDraft(payment.splits, currency) } });
  const { field, fieldState } = useController({ control: form.control, name: 'splits' });

  const params = { path: { id: payment.id } };
  const change = useLedgerChange({
    queryKey: ['split', payment.id],
    body: fieldState.isDirty ? toSplitInput(field.value, payment.amountMinor, currency) : undefined,
    requestPreview: async (splits: SplitLineInput[]) =>
      requireData(
        await client.PUT('/payments/{id}/split', { params, body: { splits, dryRun: true } }),
      ),
    requestSave: (splits, { ledgerVersion }) =>
      client.PUT('/payments/{id}/split', { params, body: { splits, ledgerVersion } }),
  });

  const saveSplit = async (): Promise<boolean> => {
    if (!(await change.save())) return false;
    toast.showSuccess('Split saved');
    navigateBack();
    return true;
  };

  return (
    <FormScreen
      title="Edit split"
      form={form}
      submitLabel="Save split"
      onSubmit={saveSplit}
      isSubmitDisabled={!change.canSave}
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={payment.student.name} />}
          title={payment.student.name}
          subtitle={getReceiptTitle(payment)}
          value={formatMoney(payment.amountMinor)}
        />
      </ListCard>
      <SplitEditor
        draft={field.value}
        onChange={field.onChange}
        totalMinor={payment.amountMinor}
        subtitle={`Counts on ${formatDate(payment.paidOn, today)}, the day of the payment`}
        error={fieldState.error?.message}
      />
      <LedgerChangePreview change={change} effect={change.preview} />
    </FormScreen>
  );
}
