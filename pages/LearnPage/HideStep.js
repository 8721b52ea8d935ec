import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import SkeletonLines from '../../components/layout/SkeletonLines';
import StepProgress from '../../components/layout/StepProgress';
import ExerciseCard from '../../components/recitation/ExerciseCard';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import Word from '../../components/recitation/Word';
import WordRow, {getWordVariant} from '../../components/recitation/WordRow';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {usePracticeStats} from '../../data/stores/reviewHooks';
import {translate} from '../../logic/localization/translate';
import {
  HIDING_ROUND_COUNT,
  getHiddenWordIndexes,
} from '../../logic/memorization/getHiddenWordIndexes';
import {splitWords} from '../../logic/memorization/splitWords';
import {MIN_TARGET_SIZE} from '../../styles/spacing';
import HiddenWord from './HiddenWord';

export default function HideStep({
  verseId,
  lesson,
  header,
  progressProps,
  onFinish,
}) {
  const stats = usePracticeStats(verseId);
  const [seed] = useState(Math.random);
  const [round, setRound] = useState(1);
  const isLastRound = round === HIDING_ROUND_COUNT;

  const words = splitWords(lesson.text);
  const missCounts = words.map(
    word => stats?.missedWordCounts[lesson.firstWordIndex + word.index] ?? 0,
  );
  const hiddenIndexes = getHiddenWordIndexes(missCounts, round, seed);
  const status = translate('learnPage.hiddenCount', {
    hiddenCount: hiddenIndexes.size,
    count: words.length,
  });
  useAnnouncement(round > 1 && status);

  function renderWord(word) {
    const WordComponent = hiddenIndexes.has(word.index) ? HiddenWord : Word;
    return (
      <View key={`${round}:${word.index}`} style={styles.cell}>
        <WordComponent word={word} variant={getWordVariant(words.length)} />
      </View>
    );
  }

  return (
    <>
      <StepProgress {...progressProps} progress={round / HIDING_ROUND_COUNT} />
      <ExerciseLayout
        buttonProps={{
          label: translate(
            isLastRound ? 'actions.continue' : 'learnPage.hideMore',
          ),
          onPress: isLastRound ? onFinish : () => setRound(round + 1),
        }}>
        {header}
        <ExerciseCard>
          {stats ? (
            <WordRow>{words.map(renderWord)}</WordRow>
          ) : (
            <SkeletonLines variant="hero" />
          )}
        </ExerciseCard>
        <AppText variant="caption" color="textMuted">
          {status}
        </AppText>
      </ExerciseLayout>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
  },
});
