import {useStore} from 'zustand';

import {translate} from '../../logic/localization/translate';
import AppText from '../text/AppText';
import {useAttempt} from './AttemptContext';
import KeyCaptureInput from './KeyCaptureInput';
import PartialText from './PartialText';

export default function AttemptText({showsBlanks, onCursorMove}) {
  const {words, attemptStore, inputRef, insertText} = useAttempt();
  const hasStarted = useStore(attemptStore, ({position}) => position > 0);
  return (
    <>
      <PartialText
        words={words}
        attemptStore={attemptStore}
        showsBlanks={showsBlanks}
        onCursorMove={onCursorMove}
      />
      {!showsBlanks && !hasStarted && (
        <AppText variant="caption" color="textMuted">
          {translate('recitation.firstLetterPrompt')}
        </AppText>
      )}
      <KeyCaptureInput ref={inputRef} onInsertText={insertText} />
    </>
  );
}
