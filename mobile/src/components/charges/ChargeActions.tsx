import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LedgerCharge } from '@/api/schema';
import { type IconName, IconTile, ListCard, ListRow } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

interface ChargeAction {
  title: string;
  subtitle: string;
  icon: IconName;
  path: string;
}

/** The corrections that apply to a charge in its state. */
export function ChargeActions({ charge }: { charge: LedgerCharge }): ReactElement {
  const { formatMoney } = useMoney();
  const { id, studentId, state, paidMinor, unpaidMinor } = charge;
  const actions: (ChargeAction | false)[] = [
    state === 'active' && {
      title: 'Adjust amount',
      subtitle: 'Set another amount, with a reason',
      icon: 'create-outline',
      path: `/admin/charges/${id}/adjust`,
    },
    unpaidMinor > 0 && {
      title: 'Write off',
      subtitle: `Stop asking for the unpaid ${formatMoney(unpaidMinor)}`,
      icon: 'remove-circle-outline',
      path: `/admin/charges/${id}/write-off`,
    },
    paidMinor > 0 && {
      title: 'Refund',
      subtitle: 'Lower the charge and give the money back',
      icon: 'arrow-undo-outline',
      path: `/admin/refunds/new?studentId=${studentId}&chargeId=${id}`,
    },
    state === 'frozen' && {
      title: 'Unfreeze',
      subtitle: 'Charge this month again',
      icon: 'snow',
      path: `/admin/students/${studentId}/unfreeze?month=${charge.month}`,
    },
    state === 'cancelled' && {
      title: 'Correct dates',
      subtitle: 'The student was not in the group that month',
      icon: 'calendar-outline',
      path: `/admin/students/${studentId}?section=groups`,
    },
  ];
  return (
    <ListCard>
      {actions
        .filter((action) => action !== false)
        .map(({ icon, path, ...text }) => (
          <ListRow
            key={path}
            {...text}
            leading={<IconTile icon={icon} tone="accent" />}
            hasChevron
            onPress={() => router.push(path)}
          />
        ))}
    </ListCard>
  );
}
