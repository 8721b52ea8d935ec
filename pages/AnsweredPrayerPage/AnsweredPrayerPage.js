import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {usePrayerRequest} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {useCloseOnRemoval} from '../PrayerPage/useCloseOnRemoval';
import AnswerActions from './AnswerActions';
import AnswerDetails from './AnswerDetails';

export default function AnsweredPrayerPage({route}) {
  const request = usePrayerRequest(route.params.requestId);
  useCloseOnRemoval(request === null || request?.status === 'open');

  return (
    <Page testID="answeredPrayerPage">
      <PageHeader title={translate('answeredPrayerPage.title')} />
      <PageScrollView>
        {request === undefined && <SkeletonCards cardCount={2} />}
        {request?.status === 'answered' && (
          <>
            <AnswerDetails request={request} />
            <AnswerActions request={request} />
          </>
        )}
      </PageScrollView>
    </Page>
  );
}
