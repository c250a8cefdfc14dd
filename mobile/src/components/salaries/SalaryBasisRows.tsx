import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { SalaryEntry, SalaryEntryKind, SalaryLesson, SalaryTerms } from '@/api/schema';
import { type IconName, IconTile, ListRow, type Tone } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatRelativeDate, formatShortDate } from '@/utils/dates';
import { explainSalaryEntry } from '@/utils/salaries';
import { joinDetails } from '@/utils/text';

const entryTiles: Record<SalaryEntryKind, { icon: IconName; tone: Tone }> = {
  payment: { icon: 'cash-outline', tone: 'success' },
  reallocation: { icon: 'swap-horizontal', tone: 'info' },
  refund: { icon: 'return-up-back', tone: 'danger' },
};

interface SalaryEntryRowProps {
  entry: SalaryEntry;
  teacherName: string;
}

export function SalaryEntryRow({ entry, teacherName }: SalaryEntryRowProps): ReactElement {
  const { formatMoney, currency } = useMoney();
  const today = useToday();
  return (
    <ListRow
      leading={<IconTile {...entryTiles[entry.kind]} />}
      title={entry.student.name}
      subtitle={joinDetails(
        entry.groupName ?? 'Other',
        explainSalaryEntry(entry, { teacherName, currency, today }),
      )}
      value={formatMoney(entry.amountMinor)}
      valueColor={entry.amountMinor < 0 ? 'danger' : 'text'}
      valueCaption={formatShortDate(entry.date, entry.date)}
      onPress={() => router.push(`/admin/payments/${entry.paymentId}`)}
    />
  );
}

interface SalaryLessonRowProps {
  lesson: SalaryLesson;
  terms: SalaryTerms;
}

export function SalaryLessonRow({ lesson, terms }: SalaryLessonRowProps): ReactElement {
  const { formatMoney } = useMoney();
  const today = useToday();
  return (
    <ListRow
      leading={<IconTile icon="school-outline" tone="accent" />}
      title={lesson.groupName}
      subtitle={joinDetails(
        formatRelativeDate(lesson.date, today),
        lesson.startTime,
        lesson.isSubstitution && 'Substitute',
      )}
      value={terms.mode === 'perLesson' ? formatMoney(terms.rateMinor) : undefined}
      onPress={() => router.push(`/staff/lessons/${lesson.id}`)}
    />
  );
}
