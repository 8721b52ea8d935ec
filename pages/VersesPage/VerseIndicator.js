import CheckCircle from '../../components/inputs/CheckCircle';
import ProgressRing from '../../components/layout/ProgressRing';

const SIZE = 28;

/** A checkmark for a memorized verse, else a ring filled to `progress`. */
export default function VerseIndicator({isMemorized, progress = 0}) {
  if (isMemorized) {
    return <CheckCircle isChecked testID="versesPage.checkmark" />;
  }
  if (progress > 0) {
    return <ProgressRing progress={progress} size={SIZE} />;
  }
  return <CheckCircle isChecked={false} />;
}
