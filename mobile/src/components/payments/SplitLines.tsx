import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NamedReference } from '@/api/schema';
import { Avatar, IconTile, ListRow, SegmentedBar } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

import { COURSE_LINE_NAME, type SplitLine } from './splitDraft';

export function SplitLineAvatar({ teacher }: { teacher?: NamedReference }): ReactElement {
  return teacher ? <Avatar name={teacher.name} /> : <IconTile icon="school-outline" tone="info" />;
}

interface SplitLinesProps<Line> {
  lines: Line[];
  describeLine: (line: Line) => string;
}

/** A split as a bar and one row per teacher. */
export function SplitLines<Line extends SplitLine>({
  lines,
  describeLine,
}: SplitLinesProps<Line>): ReactElement {
  const { formatMoney } = useMoney();
  return (
    <>
      <SegmentedBar
        segments={lines.map(({ teacher, amountMinor }) => ({
          label: teacher?.name ?? COURSE_LINE_NAME,
          value: Math.abs(amountMinor),
          valueLabel: formatMoney(amountMinor),
        }))}
      />
      <View className="-mb-2.5 -mt-1.5">
        {lines.map((line) => (
          <ListRow
            key={line.teacher?.id ?? 'course'}
            leading={<SplitLineAvatar teacher={line.teacher} />}
            title={line.teacher?.name ?? COURSE_LINE_NAME}
            subtitle={describeLine(line)}
            value={formatMoney(line.amountMinor)}
          />
        ))}
      </View>
    </>
  );
}
