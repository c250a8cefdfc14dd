import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { LedgerCharge } from '@/api/schema';
import { EditorLoader } from '@/components/students/EditorLoader';
import { AmountField, TextField } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useCharge } from '@/hooks/useCharges';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { createAmountSchema, createRequiredTextSchema } from '@/utils/formSchemas';
import { describeCharge } from '@/utils/statement';

import { CorrectionScreen } from './CorrectionScreen';

const title = 'Adjust amount';

export function AdjustChargeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader title={title} query={useCharge(id)}>
      {(charge) => <AdjustChargeForm charge={charge} />}
    </EditorLoader>
  );
}

function AdjustChargeForm({ charge }: { charge: LedgerCharge }): ReactElement {
  const client = useApiClient();
  const { currency, formatMoney, formatAmountInput, parseAmount } = useMoney();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        amountMinor: createAmountSchema(currency, { allowZero: true }).refine(
          (amountMinor) => amountMinor !== charge.amountMinor,
          'Enter an amount that differs from the current one',
        ),
        reason: createRequiredTextSchema('Enter a reason'),
      }),
    ),
    defaultValues: { amountMinor: formatAmountInput(charge.amountMinor), reason: '' },
  });
  const amountMinor = parseAmount(useWatch({ control: form.control, name: 'amountMinor' }));
  const isChanged = amountMinor !== undefined && amountMinor !== charge.amountMinor;

  return (
    <CorrectionScreen
      title={title}
      eyebrow={describeCharge(charge, today)}
      form={form}
      recordId={charge.id}
      body={isChanged ? { amountMinor } : undefined}
      send={(body) =>
        client.POST('/charges/{id}/adjust', {
          params: { path: { id: charge.id } },
          body: 'dryRun' in body ? body : { ...body, reason: form.getValues('reason').trim() },
        })
      }
      submitLabel={isChanged ? `Change to ${formatMoney(amountMinor)}` : 'Change amount'}
      successMessage="Charge adjusted"
    >
      <AmountField
        control={form.control}
        name="amountMinor"
        label="New amount"
        hint={`Now ${formatMoney(charge.amountMinor)}`}
        variant="hero"
        currency={currency}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Missed two weeks through illness"
        hint="Only admins see this."
      />
    </CorrectionScreen>
  );
}
