import { type ReactElement, useState } from 'react';

import type { ImportField } from '@/api/schema';
import {
  Badge,
  Banner,
  Button,
  FieldRow,
  ListCard,
  ListRow,
  OptionSheet,
  Screen,
  SelectInput,
  SwitchRow,
  Text,
  useDisclosure,
} from '@/components/ui';

import type { ImportStepProps } from './types';

const fieldLabels: Record<ImportField, string> = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  parentName: "Parent's name",
  parentPhone: "Parent's phone",
  group: 'Group',
  discount: 'Discount',
  openingBalance: 'Opening balance',
  ignored: 'Not imported',
};

const fieldOptions = Object.entries(fieldLabels).map(([value, label]) => ({
  value: value as ImportField,
  label,
}));

/** Gives `field` to one column, and takes it from any other. */
function assignField(
  fields: ImportField[],
  columnIndex: number,
  field: ImportField,
): ImportField[] {
  return fields.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field ? 'ignored' : current;
  });
}

export function ImportColumnsStep({
  preview,
  options,
  isRefreshing,
  progress,
  onChangeOptions,
  onBack,
  onContinue,
}: ImportStepProps & { onContinue: () => void }): ReactElement {
  const sheet = useDisclosure();
  const [columnIndex, setColumnIndex] = useState(0);
  const fields = options.fields ?? preview.columns.map(({ field }) => field);
  const getColumnName = (index: number): string =>
    preview.columns[index]?.header || `Column ${index + 1}`;
  // Choices that refer to columns and rows do not carry over to another sheet or header.
  const clearedChoices = { fields: undefined, distinctRowNumbers: undefined };

  return (
    <Screen
      title="Check the columns"
      eyebrow={progress}
      onBack={onBack}
      footer={
        <>
          {!preview.hasNameColumn && !isRefreshing && (
            <Banner tone="warning" message="Tap the column that holds the student's name." />
          )}
          <Button
            label="Continue"
            isLoading={isRefreshing}
            disabled={!preview.hasNameColumn}
            onPress={onContinue}
          />
        </>
      }
    >
      <FieldRow>
        {preview.sheetNames.length > 1 && (
          <SelectInput
            label="Sheet"
            options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
            value={options.sheetName ?? preview.sheetName}
            onChange={(sheetName) =>
              onChangeOptions({ ...clearedChoices, sheetName, headerRowNumber: undefined })
            }
          />
        )}
        <SelectInput
          label="Column names are in"
          isSearchable={false}
          options={[
            { value: 0, label: 'No row', description: 'The file starts with a student' },
            ...preview.headRows.map(({ rowNumber, text }) => ({
              value: rowNumber,
              label: `Row ${rowNumber}`,
              description: text,
            })),
          ]}
          value={options.headerRowNumber ?? preview.headerRowNumber}
          onChange={(headerRowNumber) => onChangeOptions({ ...clearedChoices, headerRowNumber })}
        />
      </FieldRow>
      <Text variant="caption" className="-mb-1.5 px-1">
        {preview.columns.length > 0
          ? 'Tap a column to change what it holds.'
          : 'This sheet is empty.'}
      </Text>
      <ListCard>
        {preview.columns.map(({ samples }, index) => {
          const field = fields[index] ?? 'ignored';
          return (
            <ListRow
              key={index}
              title={getColumnName(index)}
              titleColor={field === 'ignored' ? 'muted' : 'text'}
              subtitle={samples.join(' · ') || 'Empty'}
              trailing={
                <Badge
                  label={fieldLabels[field]}
                  tone={field === 'ignored' ? 'neutral' : 'accent'}
                />
              }
              onPress={() => {
                setColumnIndex(index);
                sheet.open();
              }}
            />
          );
        })}
      </ListCard>
      {fields.includes('openingBalance') && (
        <ListCard>
          <SwitchRow
            title="Debts have a minus sign"
            subtitle={
              options.isDebtNegative ? '−50 is owed, 50 is credit' : '50 is owed, −50 is credit'
            }
            value={options.isDebtNegative ?? false}
            onChange={(isDebtNegative) => onChangeOptions({ isDebtNegative })}
          />
        </ListCard>
      )}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`“${getColumnName(columnIndex)}” holds`}
        options={fieldOptions}
        value={fields[columnIndex]}
        onSelect={(field) => onChangeOptions({ fields: assignField(fields, columnIndex, field) })}
      />
    </Screen>
  );
}
