import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ImportOptions, ImportTotals } from '@/api/schema';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ListScreen,
  triggerHaptic,
  useConfirm,
} from '@/components/ui';
import { formatCount } from '@/utils/text';

import { ImportBillingQuestion } from './ImportBillingQuestion';
import { ImportReviewRow, listReviewItems, type ReviewCategory } from './ImportReviewRow';
import { ImportSummary } from './ImportSummary';
import type { ImportStepProps } from './types';

interface ImportReviewStepProps extends ImportStepProps {
  importing: UseMutationResult<ImportTotals, Error, ImportOptions>;
  onPickFile: () => void;
}

// In the order in which they need the admin's attention.
const categories: { value: ReviewCategory; label: string }[] = [
  { value: 'invalid', label: 'Errors' },
  { value: 'duplicate', label: 'Duplicates' },
  { value: 'student', label: 'New' },
  { value: 'skipped', label: 'Skipped' },
];

export function ImportReviewStep({
  preview,
  options,
  isRefreshing,
  progress,
  onChangeOptions,
  onBack,
  importing,
  onPickFile,
}: ImportReviewStepProps): ReactElement {
  const confirm = useConfirm();
  const [chosenCategory, setChosenCategory] = useState<ReviewCategory>();
  const [includesCurrentMonth, setIncludesCurrentMonth] = useState<boolean>();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const itemsByCategory = listReviewItems(preview);
  const usedCategories = categories.filter(({ value }) => itemsByCategory[value].length > 0);
  const category = (
    usedCategories.find(({ value }) => value === chosenCategory) ?? usedCategories[0]
  )?.value;
  const { studentCount, enrollmentCount } = preview.totals;
  const invalidRows = formatCount(preview.invalidRows.length, 'row');
  const hasErrors = preview.invalidRows.length > 0;
  const isAnswerMissing = enrollmentCount > 0 && includesCurrentMonth === undefined;
  const distinctRowNumbers = options.distinctRowNumbers ?? [];

  const setDistinct = (rowNumber: number, isDistinct: boolean): void => {
    const others = distinctRowNumbers.filter((other) => other !== rowNumber);
    onChangeOptions({ distinctRowNumbers: isDistinct ? [...others, rowNumber] : others });
  };

  const confirmSkipping = (): Promise<boolean> =>
    confirm({
      title: `Skip ${invalidRows} with errors?`,
      message: 'You can fix the file and import it again later. Nobody is added twice.',
      confirmLabel: 'Skip and import',
    });

  const submit = async (): Promise<void> => {
    setWasSubmitted(true);
    if (isAnswerMissing) return triggerHaptic('error');
    if (hasErrors && !(await confirmSkipping())) return;
    importing.mutate(
      { ...options, balanceIncludesCurrentMonth: includesCurrentMonth, skipInvalidRows: hasErrors },
      { onSuccess: () => triggerHaptic('success'), onError: () => triggerHaptic('error') },
    );
  };

  return (
    <ListScreen
      title="Review"
      eyebrow={progress}
      onBack={onBack}
      header={
        <>
          <ImportSummary totals={preview.totals} />
          {enrollmentCount > 0 && (
            <ImportBillingQuestion
              monthlyFeesMinor={preview.totals.monthlyFeesMinor}
              value={includesCurrentMonth}
              onChange={setIncludesCurrentMonth}
            />
          )}
          {hasErrors && (
            <Banner
              tone="danger"
              message={`${invalidRows} can't be imported`}
              action={{ label: 'Change file', onPress: onPickFile }}
            />
          )}
          <ChipRow>
            {usedCategories.map(({ value, label }) => (
              <Chip
                key={value}
                label={`${label} ${itemsByCategory[value].length.toLocaleString()}`}
                isSelected={value === category}
                onPress={() => setChosenCategory(value)}
              />
            ))}
          </ChipRow>
        </>
      }
      items={category ? itemsByCategory[category] : []}
      keyExtractor={(_item, index) => `${category}/${index}`}
      renderItem={(item) => (
        <ImportReviewRow
          item={item}
          distinctRowNumbers={distinctRowNumbers}
          onSetDistinct={setDistinct}
        />
      )}
      empty={
        <EmptyState
          icon="document-text"
          title="No students in this file"
          message="There are no rows below the column names."
        />
      }
      footer={
        <>
          {wasSubmitted && isAnswerMissing && (
            <Banner tone="danger" message="Say whether the balances include this month." />
          )}
          {importing.error && <Banner tone="danger" message={getErrorMessage(importing.error)} />}
          {studentCount > 0 ? (
            <Button
              label={`Import ${formatCount(studentCount, 'student')}`}
              isLoading={importing.isPending || isRefreshing}
              onPress={() => void submit()}
            />
          ) : (
            <Button label="Choose another file" onPress={onPickFile} />
          )}
        </>
      }
    />
  );
}
