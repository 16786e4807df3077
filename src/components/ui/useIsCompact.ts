import { useWindowDimensions } from 'react-native';

/** In points, at the normal text size. */
const MIN_REGULAR_WIDTH = 375;

/** Reports whether a narrow screen or large text leaves no room for secondary content in a row. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
