import ActionBar from '../../components/buttons/ActionBar';
import Sheet from '../../components/popups/Sheet';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import AppText from '../../components/text/AppText';
import {useStores} from '../../data/AppContext';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePrayerRequest} from '../../data/stores/prayerHooks';
import {deleteRequest} from '../../data/stores/prayerRequestActions';
import {translate} from '../../logic/localization/translate';
import {
  describeCreationDate,
  describeLastPrayed,
} from '../../logic/prayer/prayerLabels';
import PrayerCelebration from '../PrayerPage/PrayerCelebration';
import QuickPrayButton from '../PrayerPage/QuickPrayButton';
import RequestDetails from '../PrayerPage/RequestDetails';
import {useCloseOnRemoval} from '../PrayerPage/useCloseOnRemoval';

export default function PrayerRequestPage({navigation, route}) {
  const {requestId} = route.params;
  const stores = useStores();
  const confirmDeletion = useConfirmedDeletion();
  const localDate = useLocalDate();
  const request = usePrayerRequest(requestId);
  useCloseOnRemoval(request === null || request?.status === 'answered');

  function createRouteAction(icon, labelKey, routeName) {
    return {
      icon,
      label: translate(labelKey),
      onPress: () => navigation.replace(routeName, {requestId}),
    };
  }

  function handleDelete() {
    confirmDeletion({
      title: translate('prayer.deleteRequestTitle'),
      deleteItem: () => deleteRequest(stores, requestId),
    });
  }

  if (!request) {
    return null;
  }
  return (
    <Sheet
      testID="prayerRequestPage"
      title={request.personName}
      footer={<QuickPrayButton request={request} />}
      onClose={navigation.goBack}>
      <RequestDetails request={request} />
      <AppText variant="caption" color="textMuted">
        {translate('prayerRequestPage.history', {
          created: describeCreationDate(request),
          lastPrayed: describeLastPrayed(request.lastPrayedDate, localDate),
        })}
      </AppText>
      <ActionBar
        actions={[
          createRouteAction('task-alt', 'prayer.markAnswered', 'MarkAnswered'),
          createRouteAction('edit', 'actions.edit', 'RequestEditor'),
          createRouteAction('ios-share', 'actions.share', 'ShareCard'),
          {
            icon: 'delete-outline',
            label: translate('actions.delete'),
            onPress: handleDelete,
          },
        ]}
      />
      <PrayerCelebration />
    </Sheet>
  );
}
