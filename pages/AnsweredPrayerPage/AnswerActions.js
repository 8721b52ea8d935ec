import {useNavigation} from '@react-navigation/native';

import ActionBar from '../../components/buttons/ActionBar';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {useStores} from '../../data/AppContext';
import {
  deleteRequest,
  reopenRequest,
} from '../../data/stores/prayerRequestActions';
import {translate} from '../../logic/localization/translate';
import {createAnswerQuote} from '../../logic/prayer/answeredPrayers';

export default function AnswerActions({request}) {
  const navigation = useNavigation();
  const stores = useStores();
  const runAction = useAction();
  const confirmDeletion = useConfirmedDeletion();
  const {confirmAction} = usePopups();
  const requestId = request.id;

  function quoteInJournal() {
    navigation.navigate('JournalEditor', {quote: createAnswerQuote(request)});
  }

  async function handleReopen() {
    const isConfirmed = await confirmAction({
      title: translate('answeredPrayerPage.reopenTitle'),
      message: translate('answeredPrayerPage.reopenMessage'),
      confirmLabel: translate('answeredPrayerPage.reopenConfirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await runAction(() => reopenRequest(stores, request));
    }
  }

  function handleDelete() {
    confirmDeletion({
      title: translate('answeredPrayerPage.deleteTitle'),
      deleteItem: () => deleteRequest(stores, requestId),
    });
  }

  return (
    <>
      <ActionBar
        actions={[
          {
            icon: 'edit-note',
            label: translate('answeredPrayerPage.quote'),
            onPress: quoteInJournal,
          },
          {
            icon: 'ios-share',
            label: translate('actions.share'),
            onPress: () => navigation.navigate('ShareCard', {requestId}),
          },
          {
            icon: 'edit',
            label: translate('prayer.editAnswer'),
            onPress: () => navigation.navigate('MarkAnswered', {requestId}),
          },
        ]}
      />
      <ListGroup>
        <ListRow
          icon="volunteer-activism"
          label={translate('requestEditorPage.editTitle')}
          onPress={() => navigation.navigate('RequestEditor', {requestId})}
        />
        {!request.purgedAt && (
          <ListRow
            icon="replay"
            label={translate('answeredPrayerPage.reopen')}
            trailing={null}
            onPress={handleReopen}
          />
        )}
        <ListRow
          isDestructive
          icon="delete-outline"
          label={translate('answeredPrayerPage.delete')}
          trailing={null}
          onPress={handleDelete}
        />
      </ListGroup>
    </>
  );
}
