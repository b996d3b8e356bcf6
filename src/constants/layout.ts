import type { ViewStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 8, card: 12, sheet: 24, pill: 28 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;

export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};
