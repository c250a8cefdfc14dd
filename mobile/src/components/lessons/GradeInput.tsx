import { type ReactElement, type Ref, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { Input } from '@/components/ui';
import { fontFamilies } from '@/theme/tokens';
import { joinClassNames } from '@/utils/text';

interface GradeInputProps {
  ref: Ref<TextInput>;
  studentName: string;
  text: string;
  hasError: boolean;
  disabled: boolean;
  isLast: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function GradeInput({
  ref,
  studentName,
  text,
  hasError,
  disabled,
  isLast,
  onChangeText,
  onSubmit,
}: GradeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-accent-text' : 'border-border';
  return (
    <View
      className={joinClassNames(
        'h-11 w-12 rounded-tile border',
        hasError ? 'border-danger' : validBorderClassName,
      )}
    >
      <Input
        ref={ref}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        accessibilityLabel={`${studentName} grade`}
        readOnly={disabled}
        placeholder="–"
        // iOS adds a toolbar with the return key above a number pad.
        keyboardType="number-pad"
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        selectTextOnFocus
        maxLength={3}
        maxFontSizeMultiplier={1.3}
        style={{ flex: 1, fontFamily: fontFamilies.semibold, textAlign: 'center' }}
      />
    </View>
  );
}
