import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ForegroundColor;
  value?: string;
  action?: Action;
}

export function SectionHeader({
  title,
  subtitle,
  icon,
  iconColor = 'accent',
  value,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-0.5 flex-row items-center gap-2">
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <View className="flex-1">
        <Text variant="section" accessibilityRole="header">
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {Boolean(value) && <Text variant="strong">{value}</Text>}
      {action && <TextButton {...action} />}
    </View>
  );
}
