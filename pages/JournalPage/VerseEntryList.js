import {useNavigation} from '@react-navigation/native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {useVerseEntries} from '../../data/stores/journalHooks';
import {translate} from '../../logic/localization/translate';
import RecordRow from '../SearchPage/RecordRow';

const PREVIEW_ENTRY_COUNT = 3;

/** The latest entries that quote `verseRange`. Renders nothing if none does. */
export default function VerseEntryList({verseRange}) {
  const navigation = useNavigation();
  const journalEntries = useVerseEntries(verseRange) ?? [];
  const count = journalEntries.length;

  return (
    count > 0 && (
      <ListGroup title={translate('verseEntriesPage.title')}>
        {journalEntries.slice(0, PREVIEW_ENTRY_COUNT).map(journalEntry => (
          <RecordRow key={journalEntry.id} record={journalEntry} />
        ))}
        {count > PREVIEW_ENTRY_COUNT && (
          <ListRow
            label={translate('verseEntriesPage.showAll', {count})}
            onPress={() => navigation.navigate('VerseEntries', {verseRange})}
          />
        )}
      </ListGroup>
    )
  );
}
