import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography } from '@/theme/tokens';
import type { ForegroundColor } from '@/theme/tones';
import { useForegroundColor } from './useForegroundColor';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  isStruck?: boolean;
}

/** The variants that stay on one line, with the character count that fits at their full size. */
const figureLengths: Partial<Record<TextVariant, number>> = { display: 10, figure: 9 };

function getFontSize(variant: TextVariant, children: ReactNode): number {
  const { fontSize } = typography[variant];
  const fullSizeLength = figureLengths[variant];
  if (fullSizeLength === undefined || typeof children !== 'string') return fontSize;
  return fontSize * Math.max(0.65, Math.min(1, fullSizeLength / children.length));
}

/**
 * iOS shrinks fitted text to 4 points when its frame is lower than its line by even a rounding
 * error. A line that ends between two pixels gets a frame that is rounded up.
 */
const fittedLineHeightReduction = 0.1;

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'muted' : 'text',
  align,
  isStruck = false,
  adjustsFontSizeToFit = variant in figureLengths,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const isFigure = variant in figureLengths;
  const foregroundColor = useForegroundColor(color);
  return (
    <NativeText
      numberOfLines={isFigure ? 1 : undefined}
      adjustsFontSizeToFit={adjustsFontSizeToFit}
      minimumFontScale={0.5}
      maxFontSizeMultiplier={typography[variant].fontSize >= 20 ? 1.3 : 1.8}
      style={[
        typography[variant],
        {
          color: foregroundColor,
          fontSize: getFontSize(variant, children),
          includeFontPadding: false,
        },
        adjustsFontSizeToFit && {
          lineHeight: typography[variant].lineHeight - fittedLineHeightReduction,
        },
        align && { textAlign: align },
        isStruck && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}
