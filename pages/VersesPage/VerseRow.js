import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import ReferenceHeading from '../../components/text/ReferenceHeading';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import VerseIndicator from './VerseIndicator';

// This exceeds two lines on a tablet, and spares the layout of a long passage.
const MAX_EXCERPT_LENGTH = 240;

/** The translation is named when it is not the one chosen in Settings. */
export default function VerseRow({
  passage,
  isMemorized,
  progress,
  caption,
  isCaptionEmphasized,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const {reference, translation, text} = passage;
  const isOtherTranslation = translation !== useBibleSource().translation.id;
  const excerpt = balanceQuotationMarks(text.slice(0, MAX_EXCERPT_LENGTH));
  const labelKey = isMemorized
    ? 'versesPage.memorizedRowLabel'
    : 'versesPage.rowLabel';

  return (
    <Touchable
      aria-label={translate(labelKey, {reference, caption})}
      accessibilityHint={`${translation}. ${excerpt}`}
      style={[styles.row, isLargeText && styles.stackedRow]}
      {...touchableProps}>
      <VerseIndicator isMemorized={isMemorized} progress={progress} />
      <View style={!isLargeText && styles.text}>
        <View style={styles.heading}>
          <ReferenceHeading
            reference={reference}
            translation={isOtherTranslation ? translation : null}
          />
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
