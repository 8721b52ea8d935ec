import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_COLUMN_WIDTH, SPACING} from './spacing';

const MIN_WIDTH_PER_FONT_SCALE = 280;

/** True when the system text size is too large for controls to share a row. */
export function useIsLargeText() {
  const {width, fontScale} = useWindowDimensions();
  const columnWidth = Math.min(width, MAX_COLUMN_WIDTH);
  return columnWidth / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}

/** The horizontal screen margin, which centers the column on a tablet. */
export function useColumnPadding() {
  const {width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return Math.max(
    SPACING.xl + Math.max(left, right),
    (width - MAX_COLUMN_WIDTH) / 2,
  );
}
