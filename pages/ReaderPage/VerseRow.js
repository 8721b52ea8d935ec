import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import VerseHeading from './VerseHeading';
import VerseLines from './VerseLines';

// Holds three digits at the default text size.
const NUMBER_WIDTH = 24;
const ROW_PADDING = SPACING.xs;
const COLUMN_PADDING = SPACING.sm;
const NUMBER_GAP = SPACING.sm;

export default function VerseRow({
  verse,
  isFirst,
  isSelected,
  isHighlighted,
  onPress,
  onSave,
}) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const numberWidth = NUMBER_WIDTH * useWindowDimensions().fontScale;
  const textInset = isLargeText
    ? COLUMN_PADDING
    : ROW_PADDING + numberWidth + NUMBER_GAP;
  const startsSection = !isFirst && (verse.startsParagraph || verse.heading);

  return (
    <View style={[styles.container, startsSection && styles.sectionStart]}>
      {verse.heading && (
        <VerseHeading
          heading={verse.heading}
          style={{paddingLeft: textInset}}
        />
      )}
      <Touchable
        role="checkbox"
        aria-label={translate('readerPage.verseLabel', {
          number: verse.n,
          text: verse.text,
        })}
        aria-checked={isSelected}
        accessibilityActions={[
          {name: 'save', label: translate('verseActions.save')},
        ]}
        onAccessibilityAction={onSave}
        onLongPress={onSave}
        onPress={onPress}
        testID={
          isHighlighted ? 'readerPage.highlightedVerse' : 'readerPage.verse'
        }
        style={[
          styles.verse,
          isLargeText ? styles.column : styles.row,
          isHighlighted && styles.highlighted,
        ]}>
        <AppText
          variant="smallLabel"
          color="accent"
          align={isLargeText ? 'left' : 'right'}
          style={[
            {width: numberWidth},
            isHighlighted && styles.highlightedNumber,
          ]}>
          {verse.n}
        </AppText>
        <VerseLines verse={verse} style={!isLargeText && styles.lines} />
      </Touchable>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    // The numbers and the highlight hang into the screen margin.
    container: {marginHorizontal: -SPACING.sm, paddingBottom: 2},
    sectionStart: {paddingTop: SPACING.lg},
    verse: {
      borderRadius: RADII.small,
      overflow: 'hidden',
      paddingHorizontal: ROW_PADDING,
      paddingVertical: 5,
    },
    row: {alignItems: 'baseline', flexDirection: 'row', gap: NUMBER_GAP},
    column: {paddingHorizontal: COLUMN_PADDING},
    highlighted: {backgroundColor: colors.accentSoft},
    highlightedNumber: {fontWeight: '800'},
    lines: {flex: 1},
  });
}
