import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import AppText from '../text/AppText';

export default function SectionHeading({title, caption}) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
  },
  text: {flexShrink: 1},
});
