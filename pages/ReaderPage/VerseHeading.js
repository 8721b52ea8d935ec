import {StyleSheet} from 'react-native';

import AppText from '../../components/text/AppText';
import {SPACING} from '../../styles/spacing';
import {FONT_FAMILIES} from '../../styles/typography';

/** A Psalm's title, or in capitals the Hebrew letter of a stanza of Psalm 119. */
export default function VerseHeading({heading, style}) {
  const isHebrewLetter = heading === heading.toUpperCase();
  return (
    <AppText
      role="heading"
      variant={isHebrewLetter ? 'overline' : 'excerpt'}
      color="textMuted"
      style={[styles.heading, !isHebrewLetter && styles.title, style]}>
      {heading}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: SPACING.xs},
  title: {fontFamily: FONT_FAMILIES.serifItalic},
});
