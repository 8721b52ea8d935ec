import {translate} from '../../logic/localization/translate';
import AppText from '../text/AppText';
import {useAttempt} from './AttemptContext';
import KeyCaptureInput from './KeyCaptureInput';
import PartialText from './PartialText';

export default function AttemptText({showsBlanks, onCursorLayout}) {
  const {words, attempt, inputRef, insertText} = useAttempt();
  return (
    <>
      <PartialText
        words={words}
        position={attempt.position}
        missedPositions={attempt.missedPositions}
        showsBlanks={showsBlanks}
        onCursorLayout={onCursorLayout}
      />
      {!showsBlanks && attempt.position === 0 && (
        <AppText variant="caption" color="textMuted">
          {translate('recitation.firstLetterPrompt')}
        </AppText>
      )}
      <KeyCaptureInput ref={inputRef} onInsertText={insertText} />
    </>
  );
}
