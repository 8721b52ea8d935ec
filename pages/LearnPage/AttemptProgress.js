import StepProgress from '../../components/layout/StepProgress';
import {useAttempt} from '../../components/recitation/AttemptContext';
import {useDeferredPosition} from '../../components/recitation/attemptStore';

export default function AttemptProgress(progressProps) {
  const {words, attemptStore} = useAttempt();
  const position = useDeferredPosition(attemptStore);
  return (
    <StepProgress
      {...progressProps}
      isAnimated={false}
      progress={position / words.length}
    />
  );
}
