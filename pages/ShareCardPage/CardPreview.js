import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatContentAsText} from '../../logic/share/cardContent';
import {CARD_SIZE} from '../../logic/share/cardLayout';
import {useColumnPadding} from '../../styles/layoutHooks';
import {RADII} from '../../styles/spacing';
import ShareCard from './ShareCard';

const ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;
const MAX_WINDOW_HEIGHT_FRACTION = 0.52;

/**
 * Lays the card out at one image pixel per screen pixel, so the capture is not
 * resampled, and scales that same view for display.
 */
export default function CardPreview({cardRef, content, theme}) {
  const {width, height, scale: pixelRatio} = useWindowDimensions();
  const previewWidth = Math.min(
    width - 2 * useColumnPadding(),
    height * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO,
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
