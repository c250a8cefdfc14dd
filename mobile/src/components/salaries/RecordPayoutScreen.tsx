import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Salary, SalaryPayout } from '@/api/schema';
import {
  AmountField,
  Avatar,
  Banner,
  Chip,
  ChipRow,
  DateField,
  DetailRow,
  FieldRow,
  FormScreen,
  ListCard,
  ListRow,
  omitCachedData,
  QueryView,
  Screen,
  SegmentedField,
  TextField,
  useToast,
} from '@/components/ui';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMoney } from '@/hooks/useMoney';
import { useSalaryBreakdown } from '@/hooks/useSalaries';
import { formatMonth } from '@/utils/dates';
import { createAmountSchema } from '@/utils/formSchemas';
import { paymentMethodOptions } from '@/utils/paymentMethods';
import { describeLoweredPayout } from '@/utils/salaries';

import { SalarySkeleton } from './SalarySkeleton';
import { type PayoutDraft, useRecordPayout } from './useRecordPayout';

interface RecordPayoutScreenProps {
  membershipId: string;
  month?: string;
}

const title = 'Record payout';

export function RecordPayoutScreen({ membershipId, month }: RecordPayoutScreenProps): ReactElement {
  const currentMonth = useCurrentMonth();
  const query = omitCachedData(useSalaryBreakdown(membershipId, month ?? currentMonth));
  if (query.data) return <PayoutForm salary={query.data.salary} />;
  return (
    <Screen variant="modal" title={title} offlineMessage={CONNECTION_REQUIRED_MESSAGE}>
      <QueryView query={query} skeleton={<SalarySkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function PayoutForm({ salary }: { salary: Salary }): ReactElement {
  const { currency, formatMoney, formatAmountInput, parseAmount } = useMoney();
  const today = useToday();
  const isOnline = useIsOnline();
  const toast = useToast();
  const recordPayout = useRecordPayout();
  const [earlierPayout, setEarlierPayout] = useState<SalaryPayout>();
  const { teacher, month, suggestedPayoutMinor, remainingMinor } = salary;

  const form = useForm({
    resolver: zodResolver(
      z.object({
        amountMinor: createAmountSchema(currency),
        method: z.enum(['cash', 'card', 'transfer']),
        paidOn: z.string(),
        note: z.string().trim(),
      }),
    ),
    defaultValues: {
      amountMinor: suggestedPayoutMinor > 0 ? formatAmountInput(suggestedPayoutMinor) : '',
      method: 'cash' as const,
      paidOn: today,
      note: '',
    },
  });
  const { control } = form;
  const amountMinor = parseAmount(useWatch({ control, name: 'amountMinor' }));
  const loweredPayoutNote = describeLoweredPayout(salary, currency);
  const amountChoices = [
    { label: 'Suggested', choiceMinor: loweredPayoutNote ? suggestedPayoutMinor : 0 },
    { label: 'All left', choiceMinor: remainingMinor },
  ].filter(({ choiceMinor }) => choiceMinor > 0);

  async function savePayout(values: Omit<PayoutDraft, 'membershipId' | 'month'>): Promise<boolean> {
    const outcome = await recordPayout({ ...values, membershipId: teacher.id, month });
    setEarlierPayout(outcome?.status === 'earlierSaved' ? outcome.record : undefined);
    if (outcome?.status !== 'saved') return false;
    toast.showSuccess(`Paid ${formatMoney(outcome.record.amountMinor)} to ${teacher.name}`);
    router.back();
    return true;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={amountMinor ? `Save payout of ${formatMoney(amountMinor)}` : 'Save payout'}
      isSubmitDisabled={!isOnline}
      offlineMessage={CONNECTION_REQUIRED_MESSAGE}
      onSubmit={savePayout}
      footer={
        earlierPayout && (
          <Banner
            tone="warning"
            title="An earlier payout did go through"
            message={`${formatMoney(earlierPayout.amountMinor)} to ${earlierPayout.teacher.name} is already recorded. Save again only if this is another payout.`}
          />
        )
      }
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={teacher.name} />}
          title={teacher.name}
          subtitle={`Salary for ${formatMonth(month)}`}
        />
      </ListCard>
      <AmountField
        control={control}
        name="amountMinor"
        label="Amount"
        variant="hero"
        currency={currency}
      />
      {amountChoices.length > 0 && (
        <ChipRow isWrapped>
          {amountChoices.map(({ label, choiceMinor }) => (
            <Chip
              key={label}
              label={`${label} ${formatMoney(choiceMinor)}`}
              isSelected={amountMinor === choiceMinor}
              onPress={() =>
                form.setValue('amountMinor', formatAmountInput(choiceMinor), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
      {loweredPayoutNote !== undefined && <Banner tone="warning" message={loweredPayoutNote} />}
      <SegmentedField
        control={control}
        name="method"
        label="Method"
        options={paymentMethodOptions}
      />
      <FieldRow>
        <DateField control={control} name="paidOn" label="Date" today={today} maxDate={today} />
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </FieldRow>
      <ListCard>
        <DetailRow label="Earned" value={formatMoney(salary.earnedMinor)} />
        <DetailRow label="Already paid" value={formatMoney(salary.paidMinor)} />
        <DetailRow
          label={remainingMinor < 0 ? 'Overpaid' : 'Left'}
          value={formatMoney(Math.abs(remainingMinor))}
          valueColor={remainingMinor < 0 ? 'danger' : 'warning'}
        />
      </ListCard>
    </FormScreen>
  );
}
