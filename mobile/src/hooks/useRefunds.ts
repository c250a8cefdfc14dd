import type { UseQueryResult } from '@tanstack/react-query';

import { type ApiClient, requireData } from '@/api/client';
import type { RefundDetail, RefundInput, RefundRecord, RefundResult } from '@/api/schema';
import { useApi, useApiClient } from '@/contexts/SessionContext';
import type { SaveOutcome } from '@/services/idempotentSave';

import {
  type UnconfirmedRecord,
  useIdempotentSave,
  useUnconfirmedRecord,
} from './useIdempotentSave';
import { type LedgerChange, useLedgerChange } from './useLedgerChange';

export function useRefund(refundId: string): UseQueryResult<RefundDetail, unknown> {
  return useApi().useQuery('get', '/refunds/{id}', { params: { path: { id: refundId } } });
}

export type RefundBody = Omit<RefundInput, 'clientId' | 'dryRun' | 'ledgerVersion'>;

/** Previews `previewBody`. Saving sends what `getSaveBody` returns, at most once. */
export function useRefundChange(
  previewBody: RefundBody | undefined,
  getSaveBody: () => RefundBody,
): LedgerChange<RefundResult, SaveOutcome<RefundRecord>> {
  const client = useApiClient();
  const requestRefund = async (body: RefundInput): Promise<RefundResult> =>
    requireData(await client.POST('/refunds', { body }));

  const change: LedgerChange<RefundResult, SaveOutcome<RefundRecord>> = useLedgerChange({
    queryKey: ['refund'],
    body: previewBody,
    requestPreview: (body) => requestRefund({ ...body, dryRun: true }),
    requestSave: () => save(getSaveBody()),
  });
  const { save } = useIdempotentSave<RefundBody, RefundRecord>({
    kind: 'refund',
    send: async (body, clientId) => {
      const ledgerVersion = change.preview?.effect.ledgerVersion;
      const { refund } = await requestRefund({ ...body, clientId, ledgerVersion });
      if (!refund) throw new Error(`response for clientId ${clientId} has no refund`);
      return refund;
    },
    findSaved: (clientId) => findRefund(client, clientId),
  });
  return change;
}

export function useUnconfirmedRefund(isSaving: boolean): UnconfirmedRecord<RefundRecord> {
  const client = useApiClient();
  return useUnconfirmedRecord('refund', (clientId) => findRefund(client, clientId), isSaving);
}

async function findRefund(client: ApiClient, clientId: string): Promise<RefundRecord | undefined> {
  const params = { path: { clientId } };
  return (await client.GET('/client-ids/refunds/{clientId}', { params })).data;
}
