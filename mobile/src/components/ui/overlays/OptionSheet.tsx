import { useState, type ReactElement } from 'react';

import { matchesSearch } from '@/utils/text';

import { ChoiceRow } from '../ChoiceRow';
import { EmptyState } from '../EmptyState';
import { OptionList, type OptionListProps } from '../OptionList';
import { ListSheet } from './ListSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface OptionSheetProps<Value> extends SheetProps, OptionListProps<Value> {
  /** Defaults to true for more options than fit on a screen. */
  isSearchable?: boolean;
}

/** A sheet for choosing one option. It closes on the choice. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  isSearchable = options.length > 12,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');

  const handleClose = (): void => {
    setSearchText('');
    sheetProps.onClose();
  };

  const handleSelect = (selectedValue: Value): void => {
    handleClose();
    onSelect(selectedValue);
  };

  if (!isSearchable) {
    return (
      <Sheet {...sheetProps}>
        <OptionList options={options} value={value} onSelect={handleSelect} />
      </Sheet>
    );
  }

  const matchingOptions = searchText
    ? options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, searchText),
      )
    : options;
  return (
    <ListSheet
      {...sheetProps}
      onClose={handleClose}
      items={matchingOptions}
      keyExtractor={(option) => String(option.value)}
      renderItem={(option) => (
        <ChoiceRow
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => handleSelect(option.value)}
        />
      )}
      search={{ value: searchText, onChangeText: setSearchText }}
      empty={<EmptyState icon="search" title="No matches" message="Try a different spelling." />}
    />
  );
}
