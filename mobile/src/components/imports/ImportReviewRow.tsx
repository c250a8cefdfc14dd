import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  ImportDuplicate,
  ImportInvalidRow,
  ImportPreview,
  ImportSkippedRow,
  ImportStudent,
} from '@/api/schema';
import { Avatar, FieldError, ListRow, SegmentedControl, Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { formatPercent } from '@/utils/percent';
import { formatList, joinDetails } from '@/utils/text';

type ReviewItem =
  | { category: 'invalid'; row: ImportInvalidRow }
  | { category: 'duplicate'; row: ImportDuplicate }
  | { category: 'student'; row: ImportStudent }
  | { category: 'skipped'; row: ImportSkippedRow };

export type ReviewCategory = ReviewItem['category'];

export function listReviewItems(preview: ImportPreview): Record<ReviewCategory, ReviewItem[]> {
  return {
    invalid: preview.invalidRows.map((row) => ({ category: 'invalid', row })),
    duplicate: preview.duplicates.map((row) => ({ category: 'duplicate', row })),
    student: preview.students.map((row) => ({ category: 'student', row })),
    skipped: preview.skippedRows.map((row) => ({ category: 'skipped', row })),
  };
}

interface ImportReviewRowProps {
  item: ReviewItem;
  distinctRowNumbers: readonly number[];
  onSetDistinct: (rowNumber: number, isDistinct: boolean) => void;
}

export function ImportReviewRow({
  item: { category, row },
  distinctRowNumbers,
  onSetDistinct,
}: ImportReviewRowProps): ReactElement {
  switch (category) {
    case 'student':
      return <NewStudentRow student={row} />;
    case 'skipped':
      return (
        <ListRow title={joinDetails(`Row ${row.rowNumber}`, row.text)} subtitle={row.reason} />
      );
    case 'invalid':
      return (
        <View className="gap-1 py-3">
          <Text variant="label" numberOfLines={2}>
            {joinDetails(`Row ${row.rowNumber}`, row.fullName)}
          </Text>
          {row.messages.map((message, index) => (
            <FieldError key={index} message={message} />
          ))}
        </View>
      );
    case 'duplicate':
      return (
        <View className="pb-3.5">
          <ListRow
            title={joinDetails(`Row ${row.rowNumber}`, row.fullName)}
            subtitle={row.reason}
          />
          <SegmentedControl
            accessibilityLabel={`Row ${row.rowNumber}`}
            options={[
              { value: 'same', label: row.isInFile ? 'Same, merge' : 'Same, skip' },
              { value: 'distinct', label: 'Different, add' },
            ]}
            value={distinctRowNumbers.includes(row.rowNumber) ? 'distinct' : 'same'}
            onChange={(value) => onSetDistinct(row.rowNumber, value === 'distinct')}
          />
        </View>
      );
  }
}

function NewStudentRow({ student }: { student: ImportStudent }): ReactElement {
  const { amount, word, tone } = useMoney().describeBalance(student.openingBalanceMinor);
  const { rowNumbers, discountBasisPoints } = student;
  return (
    <ListRow
      leading={<Avatar name={student.fullName} />}
      title={student.fullName}
      subtitle={joinDetails(
        formatList(student.groupNames) || 'No group',
        discountBasisPoints > 0 && `${formatPercent(discountBasisPoints)} discount`,
        student.phone || student.parentPhone,
        rowNumbers.length > 1 && `Rows ${formatList(rowNumbers.map(String))}`,
      )}
      {...(word !== 'settled' && { value: amount, valueColor: tone, valueCaption: word })}
    />
  );
}
