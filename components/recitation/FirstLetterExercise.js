import {StyleSheet} from 'react-native';

import AttemptControls from './AttemptControls';
import AttemptProvider from './AttemptProvider';
import AttemptText from './AttemptText';
import ExerciseCard from './ExerciseCard';
import ExerciseLayout from './ExerciseLayout';
import {useCursorScroll} from './useCursorScroll';

/**
 * Reveals a word of `text` for each key, then calls `onComplete(grade)`.
 * `progressBar` is an element that can call useAttempt.
 */
export default function FirstLetterExercise({
  text,
  showsBlanks = false,
  header,
  progressBar,
  onReveal,
  onComplete,
}) {
  const cursorScroll = useCursorScroll();

  return (
    <AttemptProvider text={text} onComplete={onComplete}>
      {progressBar}
      <ExerciseLayout
        fitsContent
        scrollsChildToFocus={false}
        ref={cursorScroll.scrollViewRef}
        onLayout={cursorScroll.onViewportLayout}
        actions={<AttemptControls onReveal={onReveal} />}>
        {header}
        <ExerciseCard onLayout={cursorScroll.onCardLayout} style={styles.card}>
          <AttemptText
            showsBlanks={showsBlanks}
            onCursorMove={cursorScroll.onCursorMove}
          />
        </ExerciseCard>
      </ExerciseLayout>
    </AttemptProvider>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 124},
});
