import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';
import type { Action } from './types';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Card variant="outlined">
      <View className="gap-4 px-1.5 py-3">
        <TintedView
          tone={tone}
          className="h-24 w-24 items-center justify-center self-center rounded-full"
        >
          <Icon name={icon} size={42} color={tone} />
        </TintedView>
        <View className="gap-1.5">
          <Text variant="heading" align="center" accessibilityRole="header">
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="muted" align="center" style={{ fontSize: 14 }}>
              {message}
            </Text>
          )}
        </View>
        {(action || secondaryAction) && (
          <View className="gap-2">
            {action && <Button {...action} />}
            {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
          </View>
        )}
      </View>
    </Card>
  );
}
