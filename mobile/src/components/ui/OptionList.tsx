import type { ReactElement } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { ListCard } from './ListCard';
import type { Option } from './types';

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** A card of radio rows. */
export function OptionList<Value extends string | number>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <ListCard>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </ListCard>
  );
}
