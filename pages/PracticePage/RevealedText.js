import {StyleSheet} from 'react-native';

import ExerciseCard from '../../components/recitation/ExerciseCard';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {groupParagraphs} from '../../logic/memorization/splitPassage';
import {joinWords, splitWords} from '../../logic/memorization/splitWords';
import {SPACING} from '../../styles/spacing';

export default function RevealedText({text}) {
  const paragraphs = groupParagraphs(splitWords(text)).map(joinWords);
  useAnnouncement(paragraphs[0]);

  return (
    <ExerciseCard style={styles.card}>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="heroLong">
          {paragraph}
        </AppText>
      ))}
    </ExerciseCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
});
