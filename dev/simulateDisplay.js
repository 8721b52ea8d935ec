import {Dimensions} from 'react-native';

import {MAX_FONT_SCALES, TEXT_STYLES} from '../styles/typography';

/** Does what a phone does for its text size setting, which a browser lacks. */
function scaleTextStyles(fontScale) {
  for (const [variant, style] of Object.entries(TEXT_STYLES)) {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[variant] ?? Infinity);
    style.fontSize *= scale;
    style.lineHeight *= scale;
  }
}

/** Reports `rootElement`, which is phone-sized in a desktop window, as the window. */
export function simulateDisplay(rootElement, fontScale) {
  function reportDimensions() {
    Object.assign(Dimensions.get('window'), {
      width: rootElement.clientWidth,
      height: rootElement.clientHeight,
      fontScale,
    });
  }

  scaleTextStyles(fontScale);
  reportDimensions();
  Dimensions.addEventListener('change', reportDimensions);
}
