import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import type { PaymentPreview } from '@/api/schema';
import { LedgerChangedNotice } from '@/components/ledger/LedgerChangedNotice';
import { AmountField, FormScreen, triggerHaptic } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMoney } from '@/hooks/useMoney';
import { usePaymentPreview, useRecordPayment } from '@/hooks/usePayments';

import { CashDetailFields } from './CashDetailFields';
import { FirstChargeField } from './FirstChargeField';
import { PayerCard } from './PayerCard';
import {
  createPaymentSchema,
  type PaymentFormOutput,
  type PaymentFormValues,
} from './paymentFormModel';
import { PaymentSplitField } from './PaymentSplitField';
import { QuickAmountChips } from './QuickAmountChips';
import { toSplitInput } from './splitDraft';
import { useCarriedSplit } from './useCarriedSplit';
import { useEarlierSaveDialog } from './useEarlierSaveDialog';

/** The initial values. All but `splits` outlive a change of student. */
export type PaymentPrefill = Partial<Omit<PaymentFormValues, 'firstChargeId'>>;

export interface PaymentFormProps {
  duePreview: PaymentPreview;
  reloadDue: () => Promise<unknown>;
  prefill: PaymentPrefill;
  onChangeStudent: (enteredValues: PaymentPrefill) => void;
}

export function PaymentForm({
  duePreview,
  reloadDue,
  prefill,
  onChangeStudent,
}: PaymentFormProps): ReactElement {
  const { currency, formatMoney, formatAmountInput, parseAmount } = useMoney();
  const today = useToday();
  const isOnline = useIsOnline();
  const reportEarlierSave = useEarlierSaveDialog('payment');
  const [initialLedgerVersion] = useState(duePreview.ledgerVersion);
  const dueText = duePreview.amountDueMinor > 0 ? formatAmountInput(duePreview.amountDueMinor) : '';

  const form = useForm<PaymentFormValues, unknown, PaymentFormOutput>({
    resolver: zodResolver(createPaymentSchema(currency)),
    defaultValues: {
      amountMinor: prefill.amountMinor ?? dueText,
      method: prefill.method ?? 'cash',
      paidOn: prefill.paidOn ?? today,
      note: prefill.note ?? '',
      firstChargeId: '',
      splits: prefill.splits ?? null,
    },
  });
  const { control } = form;
  const [amountText, firstChargeId, splitDraft] = useWatch({
    control,
    name: ['amountMinor', 'firstChargeId', 'splits'],
  });
  const amountMinor = parseAmount(amountText);
  useCarriedSplit(form, amountMinor ?? 0);
  const previewState = usePaymentPreview(duePreview, amountMinor, firstChargeId || undefined);
  const { ledgerVersion } = previewState.preview ?? duePreview;
  const { save, isSaving } = useRecordPayment(ledgerVersion);
  const splits = splitDraft ? toSplitInput(splitDraft, amountMinor ?? 0, currency) : undefined;

  const savePayment = async (values: PaymentFormOutput): Promise<boolean> => {
    try {
      const { status, record } = await save({
        ...values,
        studentId: duePreview.student.id,
        splits,
      });
      if (status === 'earlierSaved') {
        await reportEarlierSave(record);
        return false;
      }
      triggerHaptic('success');
      router.replace(`/admin/payments/${record.id}?status=saved`);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'ledger_changed')) throw error;
      triggerHaptic('error');
      await Promise.all([reloadDue(), previewState.reloadPreview()]);
      return false;
    }
  };

  const changeStudent = (): void => {
    const { method, paidOn, note } = form.getValues();
    const keepsAmount = prefill.amountMinor !== undefined || amountText !== dueText;
    onChangeStudent({ method, paidOn, note, amountMinor: keepsAmount ? amountText : undefined });
  };

  return (
    <FormScreen
      title="Take payment"
      form={form}
      onSubmit={savePayment}
      submitLabel={amountMinor ? `Save payment of ${formatMoney(amountMinor)}` : 'Save payment'}
      isSubmitDisabled={!isOnline || (splitDraft !== null && splits === undefined)}
      offlineMessage={CONNECTION_REQUIRED_MESSAGE}
      footer={ledgerVersion !== initialLedgerVersion && !isSaving && <LedgerChangedNotice />}
    >
      <PayerCard preview={duePreview} onChangeStudent={changeStudent} />
      <AmountField
        control={control}
        name="amountMinor"
        label="Amount"
        variant="hero"
        currency={currency}
      />
      <QuickAmountChips form={form} duePreview={duePreview} />
      <CashDetailFields
        control={control}
        names={{ method: 'method', date: 'paidOn', note: 'note' }}
      />
      {previewState.preview && (
        <FirstChargeField control={control} preview={previewState.preview} />
      )}
      <PaymentSplitField control={control} amountMinor={amountMinor ?? 0} {...previewState} />
    </FormScreen>
  );
}
