import type { ReactElement } from 'react';

import { QueryView, Screen } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useAmountDue } from '@/hooks/usePayments';

import { RefundForm } from './RefundForm';

interface RefundFormScreenProps {
  studentId: string;
  /** A paid charge to reduce in the same step. */
  chargeId?: string;
}

export function RefundFormScreen({ studentId, chargeId }: RefundFormScreenProps): ReactElement {
  const dueQuery = useAmountDue(studentId);
  const chargesQuery = useApi().useQuery('get', '/students/{id}/charges', {
    params: { path: { id: studentId } },
  });
  if (dueQuery.data && chargesQuery.data) {
    const paidCharges = chargesQuery.data.items.filter((charge) => charge.paidMinor > 0);
    return (
      <RefundForm
        student={dueQuery.data.student}
        balanceMinor={dueQuery.data.balanceBeforeMinor}
        paidCharges={paidCharges}
        initialChargeId={paidCharges.find((charge) => charge.id === chargeId)?.id}
      />
    );
  }
  return (
    <Screen variant="modal" title="Refund" offlineMessage={CONNECTION_REQUIRED_MESSAGE}>
      <QueryView<unknown> query={dueQuery.data ? chargesQuery : dueQuery}>{() => null}</QueryView>
    </Screen>
  );
}
