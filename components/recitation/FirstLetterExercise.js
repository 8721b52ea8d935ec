import {StyleSheet} from 'react-native';

import AdaptiveRow from '../layout/AdaptiveRow';
import {AttemptContext} from './AttemptContext';
import AttemptControls from './AttemptControls';
import AttemptProvider from './AttemptProvider';
import AttemptText from './AttemptText';
import ExerciseCard from './ExerciseCard';
import ExerciseLayout from './ExerciseLayout';
import {useCursorScroll} from './useCursorScroll';

/**
 * Reveals a word of `text` for each key, then calls `onComplete(grade)`.
 * `renderProgress` receives the share of the words that is revealed.
 */
export default function FirstLetterExercise({
  text,
  showsBlanks = false,
  header,
  renderProgress,
  onReveal,
  onComplete,
}) {
  const cursorScroll = useCursorScroll();

  return (
    <AttemptProvider text={text} onComplete={onComplete}>
      <AttemptContext.Consumer>
        {({words, attempt}) =>
          renderProgress?.(attempt.position / Math.max(1, words.length))
        }
      </AttemptContext.Consumer>
      <ExerciseLayout
        fitsContent
        ref={cursorScroll.scrollViewRef}
        onLayout={cursorScroll.onViewportLayout}
        actions={
          <AdaptiveRow>
            <AttemptControls onReveal={onReveal} />
          </AdaptiveRow>
        }>
        {header}
        <ExerciseCard onLayout={cursorScroll.onCardLayout} style={styles.card}>
          <AttemptText
            showsBlanks={showsBlanks}
            onCursorLayout={cursorScroll.onCursorLayout}
          />
        </ExerciseCard>
      </ExerciseLayout>
    </AttemptProvider>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 124},
});
