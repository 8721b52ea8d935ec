import {Fragment} from 'react';
import {StyleSheet, Text} from 'react-native';

import {findMatchRanges} from '../../logic/text/findMatchRanges';
import {useThemedStyles} from '../../styles/ThemeContext';
import {FONT_FAMILIES, TEXT_STYLES} from '../../styles/typography';
import AppText from './AppText';

/** Joins the `ranges` that only a space separates, so a phrase has one mark. */
function mergeAdjacentRanges(text, ranges) {
  const mergedRanges = [];
  for (const {start, end} of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && text.slice(lastRange.end, start) === ' ') {
      lastRange.end = end;
    } else {
      mergedRanges.push({start, end});
    }
  }
  return mergedRanges;
}

/** An AppText that marks the words of `text` that match `query`. */
export default function HighlightedText({
  text,
  query,
  variant = 'body',
  ...textProps
}) {
  const styles = useThemedStyles(createStyles);
  const ranges = query
    ? mergeAdjacentRanges(text, findMatchRanges(text, query))
    : [];
  const weightStyle = TEXT_STYLES[variant].fontFamily
    ? styles.serifBold
    : styles.systemBold;

  return (
    <AppText variant={variant} {...textProps}>
      {text.slice(0, ranges[0]?.start)}
      {ranges.map(({start, end}, index) => (
        <Fragment key={start}>
          <Text
            testID="highlightedText.match"
            style={[styles.match, weightStyle]}>
            {text.slice(start, end)}
          </Text>
          {text.slice(end, ranges[index + 1]?.start)}
        </Fragment>
      ))}
    </AppText>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    match: {backgroundColor: colors.accentSoft, color: colors.accent},
    serifBold: {fontFamily: FONT_FAMILIES.serifSemiBold},
    systemBold: {fontWeight: '600'},
  });
}
