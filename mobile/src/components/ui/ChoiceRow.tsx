import type { ReactElement } from 'react';

import { triggerHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'value' | 'valueColor'
> {
  kind?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

const indicatorIcons = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
} as const;

export function ChoiceRow({
  kind = 'radio',
  isSelected,
  onPress,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const icon = indicatorIcons[kind][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      {...rowProps}
      accessibilityRole={kind}
      aria-checked={isSelected}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      trailing={<Icon name={icon} size={24} color={isSelected ? 'accent' : 'muted'} />}
    />
  );
}
