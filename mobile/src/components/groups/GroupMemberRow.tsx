import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { GroupMember } from '@/api/schema';
import { Avatar, Badge, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatShortDate } from '@/utils/dates';
import { formatPercent } from '@/utils/percent';
import { joinDetails } from '@/utils/text';

function describeDates({ startDate, endDate }: GroupMember, today: string): string {
  if (startDate > today) return `Starts ${formatShortDate(startDate, today)}`;
  if (endDate) return `Last day ${formatShortDate(endDate, today)}`;
  return `Since ${formatShortDate(startDate, today)}`;
}

export function GroupMemberRow({ member }: { member: GroupMember }): ReactElement {
  const { describeBalance } = useMoney();
  const today = useToday();
  const { student, discountBasisPoints, balanceMinor, isFrozen } = member;
  const { amount, word, tone } = describeBalance(balanceMinor);
  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={joinDetails(
        isFrozen ? 'Frozen this month' : describeDates(member, today),
        discountBasisPoints > 0 && `${formatPercent(discountBasisPoints)} off`,
      )}
      {...(balanceMinor === 0
        ? { trailing: <Badge tone="success" icon="checkmark" label="Paid" /> }
        : { value: amount, valueColor: tone, valueCaption: word })}
      onPress={() => router.push(`/admin/students/${student.id}`)}
    />
  );
}
