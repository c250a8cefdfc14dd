import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TintedView } from './TintedView';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  action?: Action;
}

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon = defaultIcons[tone],
  onPress,
  action,
}: BannerProps): ReactElement {
  useAnnouncement(tone === 'danger' ? message : undefined);
  const banner = (
    <TintedView
      tone={tone}
      accessibilityRole={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2.5 rounded-control px-3.5 py-2.5"
    >
      <Icon name={icon} color={tone} />
      <View className="flex-1">
        {Boolean(title) && (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'label'} color={tone} style={!title && { fontSize: 14 }}>
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} color={tone} />}
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </TintedView>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}
