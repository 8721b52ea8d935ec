import StepProgress from '../../components/layout/StepProgress';
import {
  useAttempt,
  useDeferredPosition,
} from '../../components/recitation/AttemptContext';

export default function AttemptProgress(progressProps) {
  const {words} = useAttempt();
  const position = useDeferredPosition();
  return (
    <StepProgress
      {...progressProps}
      isAnimated={false}
      progress={position / words.length}
    />
  );
}
