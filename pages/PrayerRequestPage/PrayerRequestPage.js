import Sheet from '../../components/popups/Sheet';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePrayerRequest} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {
  describeCreationDate,
  describeLastPrayed,
} from '../../logic/prayer/prayerLabels';
import {useIsLargeText} from '../../styles/layoutHooks';
import PrayerCelebration from '../PrayerPage/PrayerCelebration';
import QuickPrayButton from '../PrayerPage/QuickPrayButton';
import RequestDetails from '../PrayerPage/RequestDetails';
import {useCloseOnRemoval} from '../PrayerPage/useCloseOnRemoval';
import RequestActions from './RequestActions';

export default function PrayerRequestPage({navigation, route}) {
  const {requestId} = route.params;
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();
  const request = usePrayerRequest(requestId);
  useCloseOnRemoval(request === null || request?.status === 'answered');

  if (!request) {
    return null;
  }
  // With large text the actions stack, and would fill the footer.
  const actions = <RequestActions requestId={requestId} />;
  return (
    <Sheet
      testID="prayerRequestPage"
      title={request.personName}
      footer={
        <>
          {!isLargeText && actions}
          <QuickPrayButton request={request} />
        </>
      }
      onClose={navigation.goBack}>
      <RequestDetails request={request} />
      <AppText variant="caption" color="textMuted">
        {translate('prayerRequestPage.history', {
          created: describeCreationDate(request),
          lastPrayed: describeLastPrayed(request.lastPrayedDate, localDate),
        })}
      </AppText>
      {isLargeText && actions}
      <PrayerCelebration />
    </Sheet>
  );
}
