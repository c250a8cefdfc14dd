import type { ReactElement } from 'react';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { markPaths, markSize, markStrokeWidth } from '@/theme/mark';
import { brandColors } from '@/theme/tokens';

export function Logo({ size = 104 }: { size?: number }): ReactElement {
  const gradientId = useId();
  const strokeProps = { strokeWidth: markStrokeWidth, strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${markSize} ${markSize}`} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brandColors.gradientStart} />
          <Stop offset="1" stopColor={brandColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={markSize} height={markSize} rx={28} fill={`url(#${gradientId})`} />
      <Path d={markPaths.tallies} stroke={brandColors.stroke} {...strokeProps} />
      <Path d={markPaths.cross} stroke={brandColors.crossStroke} {...strokeProps} />
    </Svg>
  );
}
