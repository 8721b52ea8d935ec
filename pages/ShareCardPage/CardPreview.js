import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatContentAsText} from '../../logic/share/cardContent';
import {CARD_SIZE} from '../../logic/share/cardLayout';
import {useColumnPadding} from '../../styles/layoutHooks';
import {RADII} from '../../styles/spacing';
import ShareCard from './ShareCard';

const ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;
// Fractions of the window's height that keep the controls below the card in view.
const HEIGHT_FRACTION = 0.52;
const COMPACT_HEIGHT_FRACTION = 0.42;

/**
 * Lays the card out at one image pixel per screen pixel, so the capture is not
 * resampled, and scales that same view for display.
 */
export default function CardPreview({cardRef, content, theme, isCompact}) {
  const {width, height, scale: pixelRatio} = useWindowDimensions();
  const maxHeight =
    height * (isCompact ? COMPACT_HEIGHT_FRACTION : HEIGHT_FRACTION);
  const previewWidth = Math.min(
    width - 2 * useColumnPadding(),
    maxHeight * ASPECT_RATIO,
  );
  const scale = (previewWidth * pixelRatio) / CARD_SIZE.width;

  return (
    <View
      accessible
      role="img"
      aria-label={formatContentAsText(content)}
      testID="shareCardPage.card"
      style={[
        styles.frame,
        {width: previewWidth, height: previewWidth / ASPECT_RATIO},
      ]}>
      <View style={{transform: [{scale}]}}>
        <ShareCard
          ref={cardRef}
          content={content}
          theme={theme}
          pointsPerPixel={1 / pixelRatio}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADII.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
