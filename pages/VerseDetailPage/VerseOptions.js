import {useNavigation} from '@react-navigation/native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import SwitchRow from '../../components/cards/SwitchRow';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveSetting, useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import CollectionsRow from './CollectionsRow';

export default function VerseOptions({passage, memoryVerse, verseRange}) {
  const navigation = useNavigation();
  const stores = useStores();
  const runAction = useAction();
  const widgetVerseId = useSetting('widgetPinnedVerseId');
  const verseId = memoryVerse?.id;

  function setWidgetPin(isPinned) {
    runAction(() =>
      saveSetting(stores, 'widgetPinnedVerseId', isPinned ? verseId : null),
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="edit-note"
        label={translate('verseDetailPage.write')}
        onPress={() => navigation.navigate('JournalEditor', {passage})}
      />
      {memoryVerse && <CollectionsRow verseId={verseId} />}
      {memoryVerse && (
        <SwitchRow
          icon="widgets"
          label={translate('verseDetailPage.pinToWidget')}
          isOn={widgetVerseId === verseId}
          onChange={setWidgetPin}
        />
      )}
      {memoryVerse?.status === 'memorized' && (
        <ListRow
          icon="school"
          label={translate('verseDetailPage.learnAgain')}
          onPress={() => navigation.navigate('Learn', {verseId})}
        />
      )}
      <ListRow
        icon="format-quote"
        label={translate(
          passage.isOwnText
            ? 'verseDetailPage.editWording'
            : 'verseDetailPage.useOwnWording',
        )}
        onPress={() =>
          navigation.navigate('OwnText', {
            verseRange,
            replacedVerse: memoryVerse,
          })
        }
      />
    </ListGroup>
  );
}
