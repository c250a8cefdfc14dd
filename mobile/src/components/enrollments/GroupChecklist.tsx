import type { ReactElement } from 'react';

import type { NamedReference } from '@/api/schema';
import { ChoiceRow, ListCard } from '@/components/ui';

interface GroupChecklistProps {
  groups: readonly NamedReference[];
  /** The groups that are not ticked, so that every group starts ticked. */
  excludedIds: readonly string[];
  onChange: (excludedIds: string[]) => void;
}

export function GroupChecklist({
  groups,
  excludedIds,
  onChange,
}: GroupChecklistProps): ReactElement {
  return (
    <ListCard>
      {groups.map(({ id, name }) => {
        const isExcluded = excludedIds.includes(id);
        return (
          <ChoiceRow
            key={id}
            kind="checkbox"
            title={name}
            isSelected={!isExcluded}
            onPress={() =>
              onChange(
                isExcluded ? excludedIds.filter((other) => other !== id) : [...excludedIds, id],
              )
            }
          />
        );
      })}
    </ListCard>
  );
}
