import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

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
      // Android fills a selection with this colour as it is; iOS makes it translucent.
      selectionColor={Platform.OS === 'android' ? `${colors.accentText}55` : colors.accentText}
      selectionHandleColor={colors.accentText}
      cursorColor={colors.accentText}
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
