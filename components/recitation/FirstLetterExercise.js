import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import AdaptiveRow from '../layout/AdaptiveRow';
import AppText from '../text/AppText';
import {useAnnouncement} from '../text/useAnnouncement';
import ExerciseCard from './ExerciseCard';
import ExerciseLayout from './ExerciseLayout';
import HelpButtons from './HelpButtons';
import KeyCaptureInput from './KeyCaptureInput';
import PartialText from './PartialText';
import {useCursorScroll} from './useCursorScroll';
import {useFirstLetterAttempt} from './useFirstLetterAttempt';

function describeLastWord({position, missedPositions}, words) {
  const word = words[position - 1]?.text;
  return missedPositions.includes(position - 1)
    ? translate('recitation.mistakes.missed', {word})
    : word;
}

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
  const {words, attempt, inputRef, insertText, showHint} =
    useFirstLetterAttempt(text, onComplete);
  const cursorScroll = useCursorScroll();
  useAnnouncement(describeLastWord(attempt, words));

  return (
    <>
      {renderProgress?.(attempt.position / Math.max(1, words.length))}
      <ExerciseLayout
        fitsContent
        ref={cursorScroll.scrollViewRef}
        onLayout={cursorScroll.onViewportLayout}
        actions={
          <AdaptiveRow>
            <AppText variant="caption" color="textMuted" style={styles.count}>
              {translate('recitation.wordCount', {
                position: attempt.position,
                count: words.length,
              })}
            </AppText>
            <HelpButtons onReveal={onReveal} onHint={showHint} />
          </AdaptiveRow>
        }>
        {header}
        <ExerciseCard onLayout={cursorScroll.onCardLayout} style={styles.card}>
          <PartialText
            words={words}
            position={attempt.position}
            missedPositions={attempt.missedPositions}
            showsBlanks={showsBlanks}
            onCursorLayout={cursorScroll.onCursorLayout}
          />
          {!showsBlanks && attempt.position === 0 && (
            <AppText variant="caption" color="textMuted">
              {translate('recitation.firstLetterPrompt')}
            </AppText>
          )}
          <KeyCaptureInput ref={inputRef} onInsertText={insertText} />
        </ExerciseCard>
      </ExerciseLayout>
    </>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 124},
  count: {flexGrow: 1, flexShrink: 1},
});
