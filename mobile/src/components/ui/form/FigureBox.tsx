import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type TextStyle } from 'react-native';

import { fontFamilies } from '@/theme/tokens';
import { joinClassNames } from '@/utils/text';

import { Text } from '../Text';
import { FieldFrame, getFieldBoxClassName } from './FieldFrame';
import { Input } from './Input';
import type { TextBoxProps } from './TextBox';
import { useInputFocus } from './useInputFocus';

interface FigureBoxProps extends TextBoxProps {
  /** `hero` is a screen's main amount. `compact` sits in a row, and hides its label. */
  variant: 'hero' | 'compact';
  /** Marks the box only, for a row that shows the error across its own width. */
  isErrorTextHidden?: boolean;
}

const compactFont = { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 };

function getHeroFont(characterCount: number): TextStyle {
  const fontSize = Math.min(48, Math.floor(400 / characterCount));
  return { fontFamily: fontFamilies.bold, fontSize, lineHeight: fontSize * 1.3 };
}

/** A centred number input that is as wide as its text, so that its unit stays beside it. */
export function FigureBox({
  variant,
  label,
  error,
  isErrorTextHidden = false,
  hint,
  className,
  prefix = '',
  suffix = '',
  placeholder = '0',
  ...inputProps
}: FigureBoxProps): ReactElement {
  const { isFocused, focusInput, focusProps } = useInputFocus(inputProps);
  const isHero = variant === 'hero';
  const visibleText = inputProps.value || placeholder;
  const font = isHero ? getHeroFont(`${prefix}${visibleText}${suffix}`.length) : compactFont;
  // A narrow error message leaves room for the row's title.
  const compactClassName = error ? 'max-w-28 items-end' : 'max-w-40 items-end';
  const textProps = { style: font, maxFontSizeMultiplier: isHero ? 1 : 1.5, numberOfLines: 1 };

  return (
    <FieldFrame
      error={isErrorTextHidden ? undefined : error}
      hint={hint}
      className={joinClassNames(isHero ? 'items-center' : compactClassName, className)}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        className={joinClassNames(
          'items-center justify-center',
          isHero ? 'self-stretch' : 'min-h-11 min-w-16 px-2.5',
          !isHero && getFieldBoxClassName(error, isFocused),
        )}
      >
        {isHero && (
          <Text variant="caption" aria-hidden>
            {label}
          </Text>
        )}
        <View className="flex-row items-center">
          {prefix !== '' && <Text {...textProps}>{prefix}</Text>}
          <View>
            {/* A TextInput does not size itself to its text; this invisible copy sizes it. */}
            <Text {...textProps} aria-hidden className="pr-[3px] opacity-0">
              {visibleText}
            </Text>
            <Input
              accessibilityLabel={label}
              accessibilityHint={error ?? hint}
              placeholder={placeholder}
              selectTextOnFocus
              maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
              style={[
                StyleSheet.absoluteFill,
                { fontFamily: font.fontFamily, fontSize: font.fontSize, width: '100%' },
              ]}
              {...inputProps}
              {...focusProps}
            />
          </View>
          {suffix !== '' && <Text {...textProps}>{suffix}</Text>}
        </View>
      </Pressable>
    </FieldFrame>
  );
}
