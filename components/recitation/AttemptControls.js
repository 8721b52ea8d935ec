import {useAttempt, useDeferredPosition} from './AttemptContext';
import HelpButtons from './HelpButtons';
import WordCount from './WordCount';

export default function AttemptControls({onReveal}) {
  const {words, showHint} = useAttempt();
  const position = useDeferredPosition();
  return (
    <>
      <WordCount position={position} count={words.length} />
      <HelpButtons onReveal={onReveal} onHint={showHint} />
    </>
  );
}
