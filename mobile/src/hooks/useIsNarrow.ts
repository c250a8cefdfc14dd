import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** Reports whether a small phone or large text leaves a row too little room for its controls. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
