import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** Whether decoration must shrink, on a short phone or under large system text. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
