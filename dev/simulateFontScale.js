import {Dimensions} from 'react-native';

import {MAX_FONT_SCALES, TEXT_STYLES} from '../styles/typography';

/** Does what a phone does for its text size setting, which a browser lacks. */
export function simulateFontScale(fontScale) {
  for (const [variant, style] of Object.entries(TEXT_STYLES)) {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[variant] ?? Infinity);
    style.fontSize *= scale;
    style.lineHeight *= scale;
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
