import {Fragment} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {isRecalled} from '../../logic/memorization/grades';
import {groupParagraphs} from '../../logic/memorization/splitPassage';
import {joinWords} from '../../logic/memorization/splitWords';
import {useThemedStyles} from '../../styles/ThemeContext';
import {SPACING} from '../../styles/spacing';
import AppText from '../text/AppText';

function describeWordResult(result) {
  if (isRecalled(result)) {
    return joinWords([result.expectedWord]);
  }
  return translate(`recitation.mistakes.${result.status}`, {
    word: result.expectedWord?.text,
    typedWord: result.typedText,
  });
}

/** The verse, with missed words underlined and typed mistakes struck through. */
export default function CorrectedText({wordResults}) {
  const styles = useThemedStyles(createStyles);
  const paragraphs = groupParagraphs(
    wordResults.map(result => ({
      ...result,
      suffix: result.expectedWord?.suffix ?? '',
    })),
  );

  function renderWordResult(result, index) {
    const {expectedWord: word, typedText} = result;
    if (isRecalled(result)) {
      return `${joinWords([word])} `;
    }
    return (
      <Fragment key={index}>
        {typedText && <Text style={styles.typed}>{typedText}</Text>}
        {typedText && word && ' '}
        {word && <Text style={styles.expected}>{joinWords([word])}</Text>}{' '}
      </Fragment>
    );
  }

  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((results, index) => (
        <AppText
          key={index}
          variant="heroLong"
          aria-label={results.map(describeWordResult).join(' ')}>
          {results.map(renderWordResult)}
        </AppText>
      ))}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    paragraphs: {gap: SPACING.md},
    typed: {color: colors.textMuted, textDecorationLine: 'line-through'},
    expected: {color: colors.danger, textDecorationLine: 'underline'},
  });
}
