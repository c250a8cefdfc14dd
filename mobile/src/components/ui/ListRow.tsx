import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'accessibilityLabel' | 'accessibilityRole' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  value?: string;
  valueColor?: ForegroundColor;
  valueCaption?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Strikes the title and value through, as for a voided or cancelled record. */
  isStruck?: boolean;
}

const rowClassName = 'min-h-[60px] flex-row items-center gap-3 py-[11px]';

export function ListRow({
  title,
  isStruck = false,
  titleColor = isStruck ? 'muted' : 'text',
  subtitle,
  subtitleLineCount = 3,
  leading,
  value,
  valueColor = 'text',
  valueCaption,
  trailing,
  hasChevron = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" color={titleColor} isStruck={isStruck} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value || valueCaption) && (
        <View className="max-w-[50%] items-end">
          {Boolean(value) && (
            <Text
              variant="strong"
              color={isStruck ? 'muted' : valueColor}
              isStruck={isStruck}
              align="right"
            >
              {value}
            </Text>
          )}
          {Boolean(valueCaption) && (
            <Text variant="caption" align="right">
              {valueCaption}
            </Text>
          )}
        </View>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  if (!touchableProps.onPress) {
    return (
      <View className={rowClassName} accessibilityLabel={touchableProps.accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <Touchable className={rowClassName} {...touchableProps}>
      {content}
    </Touchable>
  );
}
