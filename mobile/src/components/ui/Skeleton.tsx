import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { joinClassNames } from '@/utils/text';
import { ListCard } from './ListCard';

const pulseAnimation = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

function Pulse({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading"
      style={isMotionReduced ? undefined : pulseAnimation}
    >
      {children}
    </Animated.View>
  );
}

/** One placeholder shape, sized by `className`. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  return <View className={joinClassNames('rounded-control bg-border', className)} />;
}

export function SkeletonCard({ height = 120 }: { height?: number }): ReactElement {
  return (
    <Pulse>
      <View className="justify-center gap-3 rounded-card bg-card px-5" style={{ height }}>
        <Skeleton className="h-3 w-1/3" />
        <Skeleton className="h-6 w-1/2" />
      </View>
    </Pulse>
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Pulse>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-[11px]">
            <View className="h-10 w-10 rounded-full bg-border" />
            <View className="flex-1 gap-2">
              <Skeleton className={index % 2 === 0 ? 'h-3.5 w-3/5' : 'h-3.5 w-2/5'} />
              <Skeleton className="h-2.5 w-1/3" />
            </View>
            <Skeleton className="h-3.5 w-12" />
          </View>
        ))}
      </ListCard>
    </Pulse>
  );
}
