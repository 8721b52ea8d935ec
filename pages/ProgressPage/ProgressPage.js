import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {translate} from '../../logic/localization/translate';
import HistoryCharts from './HistoryCharts';
import JournalMilestonesCard from './JournalMilestonesCard';
import StreakSummary from './StreakSummary';
import {useProgressHistory} from './useProgressHistory';

export default function ProgressPage() {
  const history = useProgressHistory();

  return (
    <Page testID="progressPage">
      <PageHeader title={translate('progressPage.title')} />
      <PageScrollView>
        <StreakSummary />
        <JournalMilestonesCard />
        {history ? (
          <HistoryCharts history={history} />
        ) : (
          <SkeletonCards cardCount={2} lineCount={5} />
        )}
      </PageScrollView>
    </Page>
  );
}
