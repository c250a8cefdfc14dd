import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { StudentDetail } from '@/api/schema';
import { GroupChecklist } from '@/components/enrollments/GroupChecklist';
import {
  Banner,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  MonthGrid,
  SectionHeader,
  Sheet,
  Text,
  useDisclosure,
} from '@/components/ui';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { formatMonth, formatMonthName } from '@/utils/dates';
import {
  type FrozenMonth,
  groupByMonth,
  type GroupPeriod,
  listGroups,
  selectPeriodsInMonth,
} from '@/utils/enrollments';
import { joinDetails } from '@/utils/text';

import { listPlannedPeriods, selectEffectiveFreezes, type StudentControl } from './studentForm';

interface StudentFreezeFieldsProps {
  control: StudentControl;
  student: StudentDetail | undefined;
}

export function StudentFreezeFields({
  control,
  student,
}: StudentFreezeFieldsProps): ReactElement | null {
  const sheet = useDisclosure();
  const { field } = useController({ control, name: 'frozenMonths' });
  const [pendingJoins, pendingLeaves] = useWatch({
    control,
    name: ['pendingJoins', 'pendingLeaves'],
  });
  const periods = listPlannedPeriods(student, { pendingJoins, pendingLeaves });
  if (periods.length === 0) return null;

  const rows = groupByMonth(selectEffectiveFreezes(field.value, periods));
  const replaceMonth = (month: string, frozenMonths: FrozenMonth[]): void =>
    field.onChange([...field.value.filter((frozen) => frozen.month !== month), ...frozenMonths]);

  return (
    <>
      <SectionHeader title="Frozen months" action={{ label: 'Add month', onPress: sheet.open }} />
      {rows.length === 0 ? (
        <Text variant="caption">None. A frozen month has no fee and no lessons.</Text>
      ) : (
        <ListCard>
          {rows.map(({ month, groups }) => (
            <ListRow
              key={month}
              leading={<IconTile icon="snow" tone="info" />}
              title={formatMonth(month)}
              subtitle={joinDetails(...groups.map(({ name }) => name))}
              trailing={
                <IconButton
                  icon="close"
                  label={`Unfreeze ${formatMonth(month)}`}
                  variant="plain"
                  color="muted"
                  onPress={() => replaceMonth(month, [])}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Freeze a month">
        <FreezeChoice
          periods={periods}
          onConfirm={(month, frozenMonths) => {
            sheet.close();
            replaceMonth(month, frozenMonths);
          }}
        />
      </Sheet>
    </>
  );
}

interface FreezeChoiceProps {
  periods: GroupPeriod[];
  onConfirm: (month: string, frozenMonths: FrozenMonth[]) => void;
}

function FreezeChoice({ periods, onConfirm }: FreezeChoiceProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(useCurrentMonth());
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const groups = listGroups(selectPeriodsInMonth(periods, month));
  const frozenMonths = groups
    .filter(({ id }) => groups.length === 1 || !excludedIds.includes(id))
    .map((group) => ({ month, group }));

  return (
    <>
      <MonthGrid selectedMonth={month} onSelect={setMonth} />
      {groups.length === 0 && (
        <Banner tone="warning" message="The student is in no group in this month." />
      )}
      {groups.length > 1 && (
        <GroupChecklist groups={groups} excludedIds={excludedIds} onChange={setExcludedIds} />
      )}
      <Button
        label={`Freeze ${formatMonthName(month, today)}`}
        disabled={frozenMonths.length === 0}
        onPress={() => onConfirm(month, frozenMonths)}
      />
    </>
  );
}
