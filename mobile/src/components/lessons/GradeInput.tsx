import { type ReactElement, type Ref, useState } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { typography } from '@/theme/tokens';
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
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-accent-text' : 'border-border';
  return (
    <TextInput
      ref={ref}
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      accessibilityLabel={`${studentName} grade`}
      readOnly={disabled}
      placeholder="–"
      placeholderTextColor={colors.textMuted}
      // iOS adds a toolbar with the return key above a number pad.
      keyboardType="number-pad"
      keyboardAppearance={scheme}
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      selectTextOnFocus
      maxLength={3}
      maxFontSizeMultiplier={1.3}
      className={joinClassNames(
        'h-11 w-12 rounded-tile border p-0',
        hasError ? 'border-danger' : validBorderClassName,
      )}
      style={{
        color: hasError ? colors.danger : colors.text,
        fontFamily: typography.strong.fontFamily,
        fontSize: typography.strong.fontSize,
        textAlign: 'center',
        includeFontPadding: false,
      }}
    />
  );
}
