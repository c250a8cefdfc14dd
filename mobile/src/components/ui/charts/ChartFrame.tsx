import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  /** What a screen reader says instead of the chart. */
  summary: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** Measures the available width, which the chart library needs as a number. */
export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden className="absolute">
        {width > 0 && children(width)}
      </View>
    </View>
  );
}
