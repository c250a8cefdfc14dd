import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from './Icon';

/** The Material icons that Paper and its date pickers ask for, with their Ionicons equivalents. */
const ioniconNames: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
  pencil: 'pencil-outline',
  'pencil-outline': 'pencil-outline',
};

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

export function PaperIcon({ name, size, color }: PaperIconProps): ReactElement {
  return <Ionicons name={ioniconNames[name] ?? 'ellipse-outline'} size={size} color={color} />;
}
