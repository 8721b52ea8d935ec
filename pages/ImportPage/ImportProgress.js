import EmptyState from '../../components/layout/EmptyState';
import PageScrollView from '../../components/layout/PageScrollView';
import ProgressBar from '../../components/layout/ProgressBar';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';

// Reading a file reports no progress, and an empty bar would look stalled.
const MIN_PROGRESS = 0.08;

/** `step` is `reading` or `applying`. */
export default function ImportProgress({step, progress}) {
  const title = translate(`importSteps.${step}.title`);
  useAnnouncement(title);
  return (
    <PageScrollView>
      <EmptyState
        title={title}
        message={translate(`importSteps.${step}.message`)}>
        <ProgressBar
          progress={Math.max(MIN_PROGRESS, progress)}
          label={title}
        />
      </EmptyState>
    </PageScrollView>
  );
}
