import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

// More than two lines hold on a tablet, so a long passage is not laid out whole.
const MAX_EXCERPT_LENGTH = 240;

/** A reference, a `caption` and an excerpt beside an `indicator`. */
export default function VerseRow({
  passage,
  indicator,
  caption,
  isCaptionEmphasized,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const excerpt = balanceQuotationMarks(
    passage.text.slice(0, MAX_EXCERPT_LENGTH),
  );

  return (
    <Touchable
      accessibilityHint={excerpt}
      style={[styles.row, isLargeText && styles.stackedRow]}
      {...touchableProps}>
      {indicator}
      <View style={isLargeText ? styles.stackedText : styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{passage.reference}</AppText>
          <AppText
            variant={isCaptionEmphasized ? 'captionStrong' : 'caption'}
            color={isCaptionEmphasized ? 'accent' : 'textMuted'}>
            {caption}
          </AppText>
        </View>
        <AppText variant="excerpt" color="textMuted" numberOfLines={2}>
          {excerpt}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stackedRow: {flexDirection: 'column', gap: SPACING.xs},
  text: {flex: 1},
  stackedText: {alignSelf: 'stretch'},
  heading: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 28,
  },
});
