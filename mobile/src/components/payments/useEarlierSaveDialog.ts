import { router } from 'expo-router';

import { useConfirm } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

type ReportEarlierSave = (record: { id: string; amountMinor: number }) => Promise<void>;

/** Tells the admin that a save whose response was lost did succeed, and offers to open it. */
export function useEarlierSaveDialog(kind: 'payment' | 'refund'): ReportEarlierSave {
  const confirm = useConfirm();
  const { formatMoney } = useMoney();
  return async ({ id, amountMinor }) => {
    const opensRecord = await confirm({
      title: `An earlier ${kind} was saved`,
      message: `A ${kind} of ${formatMoney(amountMinor)} was recorded just before the connection dropped. The one in this form is not saved yet.`,
      confirmLabel: `View that ${kind}`,
      cancelLabel: 'Back to the form',
    });
    if (opensRecord) router.push(`/admin/${kind}s/${id}`);
  };
}
