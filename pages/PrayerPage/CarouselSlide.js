import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import {SPACING} from '../../styles/spacing';

/** Pressing the text calls `onPress`; `children` are laid out beside it. */
export default function CarouselSlide({
  caption,
  text,
  width,
  onPress,
  children,
}) {
  return (
    <Card style={{width}}>
      <AdaptiveRow gap={SPACING.md} style={styles.content}>
        <Touchable
          aria-label={`${caption}: ${text}`}
          onPress={onPress}
          style={styles.text}>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
          <AppText variant="excerpt" numberOfLines={3}>
            {text}
          </AppText>
        </Touchable>
        {children}
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  text: {
    alignSelf: 'stretch',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    justifyContent: 'center',
  },
});
