import StepProgress from '../../components/layout/StepProgress';
import {useAttempt} from '../../components/recitation/AttemptContext';

export default function AttemptProgress(progressProps) {
  const {words, attempt} = useAttempt();
  return (
    <StepProgress
      {...progressProps}
      isAnimated={false}
      progress={attempt.position / words.length}
    />
  );
}
