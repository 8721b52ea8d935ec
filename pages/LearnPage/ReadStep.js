import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import StepProgress from '../../components/layout/StepProgress';
import ExerciseCard from '../../components/recitation/ExerciseCard';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import {getWordVariant} from '../../components/recitation/WordRow';
import {useCursorScroll} from '../../components/recitation/useCursorScroll';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {splitWords} from '../../logic/memorization/splitWords';
import {useThemedStyles} from '../../styles/ThemeContext';
import {RADII, SPACING} from '../../styles/spacing';
import PlaybackControls from './PlaybackControls';

export default function ReadStep({
  lesson,
  playback,
  header,
  progressProps,
  onFinish,
}) {
  const styles = useThemedStyles(createStyles);
  const cursorScroll = useCursorScroll();
  const [readIndex, setReadIndex] = useState(0);
  const {phrases} = playback;
  const currentIndex = playback.phraseIndex ?? readIndex;
  const hasStarted = readIndex > 0 || playback.phraseIndex !== null;
  const isLastPhrase = readIndex === phrases.length - 1;
  const variant = getWordVariant(splitWords(lesson.text).length);
  useAnnouncement(readIndex > 0 && phrases[readIndex]);

  return (
    <>
      <StepProgress
        {...progressProps}
        progress={(readIndex + 1) / phrases.length}
      />
      <ExerciseLayout
        ref={cursorScroll.scrollViewRef}
        onLayout={cursorScroll.onViewportLayout}
        buttonProps={{
          label: translate(
            isLastPhrase ? 'actions.continue' : 'learnPage.nextPhrase',
          ),
          onPress: isLastPhrase ? onFinish : () => setReadIndex(readIndex + 1),
        }}>
        {header}
        {playback.isAllowed && <PlaybackControls playback={playback} />}
        <ExerciseCard onLayout={cursorScroll.onCardLayout} style={styles.card}>
          {phrases.map((phrase, index) =>
            index === currentIndex ? (
              <View
                key={`current:${index}`}
                onLayout={hasStarted ? cursorScroll.onCursorLayout : undefined}
                style={[styles.phrase, styles.current]}>
                <AppText variant={variant}>{phrase}</AppText>
              </View>
            ) : (
              <AppText
                key={index}
                variant={variant}
                color="textMuted"
                style={styles.phrase}>
                {phrase}
              </AppText>
            ),
          )}
        </ExerciseCard>
      </ExerciseLayout>
    </>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    card: {padding: SPACING.sm},
    phrase: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    current: {backgroundColor: colors.accentSoft, borderRadius: RADII.medium},
  });
}
