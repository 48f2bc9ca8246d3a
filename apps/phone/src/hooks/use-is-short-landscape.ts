import { useWindowDimensions } from 'react-native';

/** Material Design's limit for a window of compact height. */
const COMPACT_HEIGHT_LIMIT = 480;

/** True on a phone that is turned sideways. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < COMPACT_HEIGHT_LIMIT;
}
