import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { requireData } from '@/api/client';
import { cursorPaging } from '@/api/paging';
import type {
  CashEntryList,
  PaymentDetail,
  PaymentInput,
  PaymentPreview,
  PaymentRecord,
} from '@/api/schema';
import { useApi, useApiClient } from '@/contexts/SessionContext';

import { type IdempotentSave, useIdempotentSave } from './useIdempotentSave';
import { type LedgerPreview, useLedgerPreview } from './useLedgerPreview';

export function useCashEntries(
  from: string,
  to: string,
): UseInfiniteQueryResult<InfiniteData<CashEntryList>, unknown> {
  const request = { params: { query: { from, to } } };
  return useApi().useInfiniteQuery('get', '/payments', request, cursorPaging);
}

export function usePayment(paymentId: string): UseQueryResult<PaymentDetail, unknown> {
  return useApi().useQuery('get', '/payments/{id}', { params: { path: { id: paymentId } } });
}

/** The preview of paying all that is due. It is not cached, because it fills in the amount. */
export function useAmountDue(studentId: string): UseQueryResult<PaymentPreview, unknown> {
  return useApi().useQuery('post', '/payments/preview', { body: { studentId } }, { gcTime: 0 });
}

/** Previews `amountMinor`. Paying exactly what is due needs no request beyond `duePreview`. */
export function usePaymentPreview(
  duePreview: PaymentPreview,
  amountMinor: number | undefined,
  firstChargeId: string | undefined,
): LedgerPreview<PaymentPreview> {
  const client = useApiClient();
  const needsRequest = Boolean(amountMinor) && amountMinor !== duePreview.amountMinor;
  const result = useLedgerPreview({
    queryKey: ['payment'],
    body: needsRequest
      ? { studentId: duePreview.student.id, amountMinor, firstChargeId }
      : undefined,
    requestPreview: async (body) => requireData(await client.POST('/payments/preview', { body })),
  });
  return { ...result, preview: amountMinor ? (result.preview ?? duePreview) : undefined };
}

type PaymentBody = Omit<PaymentInput, 'clientId' | 'ledgerVersion'>;

/** `ledgerVersion` is that of the figures on screen. */
export function useRecordPayment(
  ledgerVersion: number,
): IdempotentSave<PaymentBody, PaymentRecord> {
  const client = useApiClient();
  return useIdempotentSave({
    kind: 'payment',
    send: async (body: PaymentBody, clientId) =>
      requireData(await client.POST('/payments', { body: { ...body, clientId, ledgerVersion } })),
    findSaved: async (clientId) =>
      (await client.GET('/client-ids/payments/{clientId}', { params: { path: { clientId } } }))
        .data,
  });
}
