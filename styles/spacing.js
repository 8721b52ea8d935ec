import {Platform} from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
export const RADII = {small: 10, medium: 14, card: 20, sheet: 28, pill: 999};

export const MIN_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;
export const MAX_COLUMN_WIDTH = 640;
