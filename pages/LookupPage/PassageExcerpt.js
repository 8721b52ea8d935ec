import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {translate} from '../../logic/localization/translate';
import {truncateAtWord} from '../../logic/text/truncateAtWord';
import {FONT_FAMILIES, TEXT_STYLES} from '../../styles/typography';

// Every passage takes about five lines until it is expanded, so the verse grid
// below stays in place between the two taps of a range.
const LINE_COUNT = 5;
const MAX_WHOLE_LENGTH = 165;
const EXCERPT_LENGTH = 150;

export default function PassageExcerpt({text}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const wholeText = balanceQuotationMarks(text);

  if (wholeText.length <= MAX_WHOLE_LENGTH) {
    return (
      <AppText variant="reading" style={styles.text}>
        {wholeText}
      </AppText>
    );
  }

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}>
      <AppText variant="reading" style={styles.text}>
        {isExpanded ? wholeText : truncateAtWord(wholeText, EXCERPT_LENGTH)}{' '}
        <AppText variant="reading" color="accent" style={styles.toggle}>
          {translate(
            isExpanded ? 'lookupPage.showLess' : 'lookupPage.showMore',
          )}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {minHeight: LINE_COUNT * TEXT_STYLES.reading.lineHeight},
  toggle: {fontFamily: FONT_FAMILIES.serifSemiBold},
});
