import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';

import { Text } from '../Text';
import { useForegroundColor } from '../useForegroundColor';
import { clampFraction } from './fractions';

interface RingProps {
  fraction: number;
  label: string;
  caption?: string;
  size?: number;
  tone?: Tone;
}

export function Ring({
  fraction,
  label,
  caption,
  size = 76,
  tone = 'success',
}: RingProps): ReactElement {
  const { colors } = useTheme();
  const color = useForegroundColor(tone);
  const strokeWidth = Math.round(size / 12);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = clampFraction(fraction) * circumference;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const labelSize = Math.max(14, size * 0.2);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={caption ? `${label} ${caption}` : label}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: labelSize, lineHeight: labelSize * 1.25 }}
      >
        {label}
      </Text>
      {Boolean(caption) && (
        <Text
          variant="caption"
          allowFontScaling={false}
          style={{ fontSize: labelSize * 0.66, lineHeight: labelSize * 0.9 }}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}
