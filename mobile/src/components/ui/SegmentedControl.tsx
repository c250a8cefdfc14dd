import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/text';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel={accessibilityLabel}
      className="flex-row rounded-control bg-surface px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClassNames('py-1', options.length > 2 ? 'shrink grow' : 'flex-1')}
          >
            <View
              className={joinClassNames(
                'min-h-[38px] justify-center rounded-xl px-1.5',
                isSelected ? 'bg-accent' : 'bg-transparent',
              )}
            >
              <Text
                variant="strong"
                color={isSelected ? 'onAccent' : 'muted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={{ fontSize: options.length > 3 ? 13 : 14 }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
