import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { SalaryPayout } from '@/api/schema';
import { VoidDialog } from '@/components/ledger/VoidDialog';
import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  useDisclosure,
  useToast,
} from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonth, formatShortDate } from '@/utils/dates';
import { paymentMethodIcons, paymentMethodLabels } from '@/utils/paymentMethods';
import { joinDetails } from '@/utils/text';

export function PayoutList({ payouts }: { payouts: SalaryPayout[] }): ReactElement | null {
  if (payouts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Payouts" />
      <ListCard>
        {payouts.map((payout) => (
          <PayoutRow key={payout.id} payout={payout} />
        ))}
      </ListCard>
    </>
  );
}

function PayoutRow({ payout }: { payout: SalaryPayout }): ReactElement {
  const { formatMoney } = useMoney();
  const today = useToday();
  const toast = useToast();
  const dialog = useDisclosure();
  const voidPayout = useApi().useMutation('post', '/payouts/{id}/void', {
    onSuccess: () => {
      dialog.close();
      toast.showSuccess('Payout voided');
    },
  });
  const isVoid = payout.voidReason !== undefined;
  const amount = formatMoney(payout.amountMinor);

  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={paymentMethodIcons[payout.method]}
            tone={isVoid ? 'neutral' : 'success'}
          />
        }
        title={joinDetails(amount, paymentMethodLabels[payout.method])}
        subtitle={joinDetails(
          formatShortDate(payout.paidOn, today),
          `by ${payout.handedOverByName}`,
          payout.isOverride && !isVoid && 'above the salary',
          isVoid ? `Void: ${payout.voidReason}` : payout.note,
        )}
        isStruck={isVoid}
        trailing={
          !isVoid && (
            <Button
              label="Void"
              variant="secondary"
              size="small"
              accessibilityLabel={`Void payout of ${amount}`}
              onPress={dialog.open}
            />
          )
        }
      />
      <VoidDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title="Void this payout?"
        message={`${amount} will no longer count as paid to ${payout.teacher.name} for ${formatMonth(payout.month)}. The record stays visible, struck through.`}
        confirmLabel="Void payout"
        isSaving={voidPayout.isPending}
        errorMessage={voidPayout.error ? getErrorMessage(voidPayout.error) : undefined}
        onConfirm={(reason) =>
          voidPayout.mutate({ params: { path: { id: payout.id } }, body: { reason } })
        }
      />
    </>
  );
}
