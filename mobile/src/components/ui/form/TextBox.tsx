import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/text';

import { Text } from '../Text';
import { FieldFrame, getFieldBoxClassName } from './FieldFrame';
import { Input, type InputProps } from './Input';
import type { FieldFrameProps } from './types';
import { useInputFocus } from './useInputFocus';

export interface TextBoxProps extends FieldFrameProps, InputProps {
  prefix?: string;
  suffix?: string;
}

/** A text input with its label inside the box. */
export function TextBox({
  label,
  error,
  hint,
  className,
  prefix,
  suffix,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { isFocused, focusInput, focusProps } = useInputFocus(inputProps);
  return (
    <FieldFrame error={error} hint={hint} className={className}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        className={joinClassNames('px-3.5 py-1.5', getFieldBoxClassName(error, isFocused))}
      >
        <Text variant="caption" aria-hidden style={{ fontSize: 12 }}>
          {label}
        </Text>
        <View className="flex-row items-center gap-0.5">
          {Boolean(prefix) && <Text>{prefix}</Text>}
          <Input
            accessibilityLabel={label}
            accessibilityHint={error ?? hint}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={inputProps.multiline ? 'max-h-48 min-h-20 flex-1' : 'min-h-6 flex-1'}
            {...inputProps}
            {...focusProps}
          />
          {Boolean(suffix) && <Text color="muted">{suffix}</Text>}
        </View>
      </Pressable>
    </FieldFrame>
  );
}
