import {useMemo} from 'react';

import CardSegment from '../../components/cards/CardSegment';
import RemovableRowList from '../../components/layout/RemovableRowList';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {removeVerseFromCollection} from '../../data/stores/collectionActions';
import {translate} from '../../logic/localization/translate';
import {sortVerses} from '../../logic/verses/verseLists';
import SavedVerseRow from '../VersesPage/SavedVerseRow';
import {useSortOrder} from '../VersesPage/useSortOrder';
import CollectionSummary from './CollectionSummary';

export default function CollectionVerseList({collection}) {
  const stores = useStores();
  const {confirmAction} = usePopups();
  const runAction = useAction();
  const {sortOrder} = useSortOrder();
  const verses = useMemo(
    () => sortVerses(collection.verses, sortOrder),
    [collection.verses, sortOrder],
  );

  async function removeVerse({id, reference}) {
    const isConfirmed = await confirmAction({
      title: translate('collectionPage.removeTitle', {reference}),
      message: translate('collectionPage.removeMessage'),
      confirmLabel: translate('collectionPage.remove'),
    });
    if (isConfirmed) {
      await runAction(() =>
        removeVerseFromCollection(stores, collection.id, id),
      );
    }
  }

  function renderVerse({item, index}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === verses.length - 1}>
        <SavedVerseRow
          memoryVerse={item}
          deleteLabel={translate('collectionPage.remove')}
          onDelete={removeVerse}
        />
      </CardSegment>
    );
  }

  return (
    <RemovableRowList
      data={verses}
      keyExtractor={verse => verse.id}
      renderItem={renderVerse}
      ListHeaderComponent={<CollectionSummary collection={collection} />}
    />
  );
}
