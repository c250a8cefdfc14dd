import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { LedgerCharge, NamedReference } from '@/api/schema';
import { LedgerChangePreview } from '@/components/ledger/LedgerChangePreview';
import { CashDetailFields } from '@/components/payments/CashDetailFields';
import { useEarlierSaveDialog } from '@/components/payments/useEarlierSaveDialog';
import {
  AmountField,
  Avatar,
  Banner,
  FormScreen,
  ListCard,
  ListRow,
  useToast,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMoney } from '@/hooks/useMoney';
import { type RefundBody, useRefundChange, useUnconfirmedRefund } from '@/hooks/useRefunds';
import { formatBalance } from '@/utils/balance';

import {
  CREDIT_SOURCE,
  createRefundSchema,
  type RefundFormValues,
  toPreviewBody,
} from './refundFormModel';
import { RefundSourceFields } from './RefundSourceFields';
import { SavedRefundNotice } from './SavedRefundNotice';

interface RefundFormProps {
  student: NamedReference;
  balanceMinor: number;
  paidCharges: LedgerCharge[];
  initialChargeId?: string;
}

function describeMissingCredit(balanceMinor: number): string {
  return balanceMinor > 0
    ? 'There is no credit to refund. What a reduced charge frees goes to the unpaid charges first.'
    : 'There is no credit to refund. Reduce a paid charge to free some.';
}

export function RefundForm({
  student,
  balanceMinor,
  paidCharges,
  initialChargeId = CREDIT_SOURCE,
}: RefundFormProps): ReactElement {
  const { currency, formatMoney, formatAmountInput, parseAmount } = useMoney();
  const today = useToday();
  const toast = useToast();
  const isOnline = useIsOnline();
  const reportEarlierSave = useEarlierSaveDialog('refund');
  const [isAmountTyped, setIsAmountTyped] = useState(false);

  const schema = createRefundSchema(currency);
  const form = useForm<RefundFormValues, unknown, RefundBody>({
    resolver: zodResolver(schema),
    defaultValues: {
      studentId: student.id,
      amountMinor: '',
      method: 'cash',
      refundedOn: today,
      note: '',
      adjustment: { chargeId: initialChargeId, amountMinor: '0', reason: '' },
    },
  });
  const { control, resetField } = form;
  const values = useWatch({ control, compute: (allValues: RefundFormValues) => allValues });
  const change = useRefundChange(toPreviewBody(values, isAmountTyped, currency), () =>
    schema.parse(form.getValues()),
  );
  const refundableMinor = change.preview?.refundableMinor;
  const unconfirmed = useUnconfirmedRefund(change.isSaving);
  const savedRefund = unconfirmed.record?.studentId === student.id ? unconfirmed.record : undefined;

  // The amount follows what can be refunded until the admin types one.
  useEffect(() => {
    if (isAmountTyped || refundableMinor === undefined) return;
    resetField('amountMinor', { defaultValue: formatAmountInput(refundableMinor) });
  }, [isAmountTyped, refundableMinor, resetField, formatAmountInput]);

  const saveRefund = async (): Promise<boolean> => {
    const outcome = await change.save();
    if (!outcome) return false;
    if (outcome.status === 'earlierSaved') {
      await reportEarlierSave(outcome.record);
      return false;
    }
    toast.showSuccess('Refund saved');
    router.replace(`/admin/refunds/${outcome.record.id}`);
    return true;
  };

  const amountMinor = parseAmount(values.amountMinor);
  return (
    <FormScreen
      title="Refund"
      form={form}
      onSubmit={saveRefund}
      submitLabel={amountMinor ? `Save refund of ${formatMoney(amountMinor)}` : 'Save refund'}
      // An unreadable amount leaves the button enabled, so that pressing it shows the field's error.
      isSubmitDisabled={
        !isOnline || change.isRefreshing || change.previewError !== null || refundableMinor === 0
      }
      offlineMessage={CONNECTION_REQUIRED_MESSAGE}
      footer={
        savedRefund && (
          <SavedRefundNotice refund={savedRefund} onOpen={() => void unconfirmed.confirm()} />
        )
      }
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={student.name} />}
          title={student.name}
          subtitle={formatBalance(balanceMinor, currency)}
        />
      </ListCard>
      <RefundSourceFields form={form} paidCharges={paidCharges} />
      <AmountField
        control={control}
        name="amountMinor"
        label="Amount"
        variant="hero"
        currency={currency}
        hint={refundableMinor ? `Up to ${formatMoney(refundableMinor)}` : undefined}
        onChangeText={() => setIsAmountTyped(true)}
      />
      {refundableMinor === 0 && !savedRefund && (
        <Banner message={describeMissingCredit(balanceMinor)} />
      )}
      <CashDetailFields
        control={control}
        names={{ method: 'method', date: 'refundedOn', note: 'note' }}
      />
      {refundableMinor !== 0 && !savedRefund && (
        <LedgerChangePreview change={change} effect={change.preview?.effect} />
      )}
    </FormScreen>
  );
}
