import { requireData } from '@/api/client';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { SalaryPayout, SalaryPayoutInput } from '@/api/schema';
import { useConfirm } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useIdempotentSave } from '@/hooks/useIdempotentSave';
import type { SaveOutcome } from '@/services/idempotentSave';

export type PayoutDraft = Omit<SalaryPayoutInput, 'clientId' | 'isOverrideConfirmed'>;

/**
 * Returns a function that records a payout. It asks before one that exceeds the salary, and
 * resolves with undefined when the admin declines.
 */
export function useRecordPayout(): (
  draft: PayoutDraft,
) => Promise<SaveOutcome<SalaryPayout> | undefined> {
  const client = useApiClient();
  const confirm = useConfirm();
  const { save } = useIdempotentSave<Omit<SalaryPayoutInput, 'clientId'>, SalaryPayout>({
    kind: 'payout',
    send: async (body, clientId) =>
      requireData(await client.POST('/payouts', { body: { ...body, clientId } })),
    findSaved: async (clientId) =>
      requireData(
        await client.GET('/client-ids/payouts/{clientId}', { params: { path: { clientId } } }),
      ),
  });

  return async (draft) => {
    try {
      // The server decides on the limit, since another admin may have paid in the meantime.
      return await save({ ...draft, isOverrideConfirmed: false });
    } catch (error) {
      if (!hasErrorCode(error, 'payout_exceeds_salary')) throw error;
      const isConfirmed = await confirm({
        title: 'Pay more than the salary?',
        message: getErrorMessage(error),
        confirmLabel: 'Pay anyway',
      });
      return isConfirmed ? save({ ...draft, isOverrideConfirmed: true }) : undefined;
    }
  };
}
