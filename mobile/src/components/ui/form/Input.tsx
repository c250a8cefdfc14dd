import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { fontFamilies } from '@/theme/tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={1.8}
      style={[
        {
          color: colors.text,
          fontFamily: fontFamilies.regular,
          fontSize: 15,
          includeFontPadding: false,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
          padding: 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
