import {useWindowDimensions} from 'react-native';

const MIN_WIDTH_PER_FONT_SCALE = 360;

/** True when a row of buttons fits only with short labels and no icons. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
