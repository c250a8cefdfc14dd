import type { ReactElement } from 'react';

import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import type { Action } from '../types';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

export interface SheetAction extends Action {
  description?: string;
  isDestructive?: boolean;
}

/** A sheet of commands. It closes before it runs the chosen one. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
