import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.3;

export function useWindowClass() {
  const { height, fontScale } = useWindowDimensions();
  return { isShort: height < MIN_TALL_HEIGHT, hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE };
}
