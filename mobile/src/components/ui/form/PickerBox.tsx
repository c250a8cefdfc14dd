import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { joinClassNames } from '@/utils/text';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, getFieldBoxClassName } from './FieldFrame';
import type { FieldFrameProps } from './types';

export interface PickerFrameProps extends FieldFrameProps {
  placeholder?: string;
  disabled?: boolean;
}

interface PickerBoxProps extends PickerFrameProps {
  /** The chosen value, in the user's words. */
  value?: string;
  onPress: () => void;
  onClear?: () => void;
  icon?: IconName;
}

/** A box that looks like a text field and opens a picker. */
export function PickerBox({
  label,
  value,
  placeholder = 'Choose',
  onPress,
  onClear,
  icon = 'chevron-down',
  disabled = false,
  ...frameProps
}: PickerBoxProps): ReactElement {
  const hasClearButton = Boolean(value) && onClear !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <View
        className={joinClassNames('flex-row items-center', getFieldBoxClassName(frameProps.error))}
      >
        <Touchable
          accessibilityLabel={`${label}: ${value || placeholder}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className="flex-1 flex-row items-center gap-1 py-1.5 pl-3.5 pr-2.5"
        >
          <View className="flex-1">
            <Text variant="caption" style={{ fontSize: 12 }}>
              {label}
            </Text>
            <Text color={value && !disabled ? 'text' : 'muted'} className="py-[1.5px]">
              {value || placeholder}
            </Text>
          </View>
          {!hasClearButton && (
            <Icon name={disabled ? 'lock-closed-outline' : icon} size={16} color="muted" />
          )}
        </Touchable>
        {hasClearButton && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="plain"
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
