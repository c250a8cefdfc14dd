import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { LedgerCharge } from '@/api/schema';
import { EditorLoader } from '@/components/students/EditorLoader';
import { Text, TextField } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useCharge } from '@/hooks/useCharges';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { createRequiredTextSchema } from '@/utils/formSchemas';
import { describeCharge } from '@/utils/statement';

import { CorrectionScreen } from './CorrectionScreen';

const title = 'Write off';
const schema = z.object({ reason: createRequiredTextSchema('Enter a reason') });

export function WriteOffScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader title={title} query={useCharge(id)}>
      {(charge) => <WriteOffForm charge={charge} />}
    </EditorLoader>
  );
}

function WriteOffForm({ charge }: { charge: LedgerCharge }): ReactElement {
  const client = useApiClient();
  const { formatMoney } = useMoney();
  const today = useToday();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });

  return (
    <CorrectionScreen
      title={title}
      eyebrow={describeCharge(charge, today)}
      form={form}
      recordId={charge.id}
      body={{}}
      send={(body) =>
        client.POST('/charges/{id}/write-off', {
          params: { path: { id: charge.id } },
          body: 'dryRun' in body ? body : { ...body, reason: form.getValues('reason').trim() },
        })
      }
      submitLabel={`Write off ${formatMoney(charge.unpaidMinor)}`}
      successMessage="Debt written off"
    >
      <Text color="muted">
        The charge drops to what has been paid on it, and the rest is no longer owed.
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="The family moved away"
        hint="Only admins see this."
      />
    </CorrectionScreen>
  );
}
