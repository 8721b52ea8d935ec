import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';

import CardSegment from '../../components/cards/CardSegment';
import GroupHeading from '../../components/layout/GroupHeading';
import RemovableRowList from '../../components/layout/RemovableRowList';
import {translate} from '../../logic/localization/translate';
import {
  filterVersesByStatus,
  isReferenceMemorized,
  sortVerses,
} from '../../logic/verses/verseLists';
import {SPACING} from '../../styles/spacing';
import DailyVerseRow from './DailyVerseRow';
import EmptyVerseList from './EmptyVerseList';
import SavedVerseRow from './SavedVerseRow';
import SortHeading from './SortHeading';
import {useDeleteVerse} from './useDeleteVerse';
import {usePreviousDailyVerses} from './usePreviousDailyVerses';
import {useSortOrder} from './useSortOrder';

function createRowItems(type, verses) {
  return verses.map((verse, index) => ({
    type,
    verse,
    isFirst: index === 0,
    isLast: index === verses.length - 1,
  }));
}

function createSavedItems(savedVerses) {
  return savedVerses.length > 0
    ? [{type: 'savedHeading'}, ...createRowItems('savedVerse', savedVerses)]
    : [{type: 'emptyState'}];
}

function createDailyItems(dailyVerses) {
  return dailyVerses.length > 0
    ? [{type: 'dailyHeading'}, ...createRowItems('dailyVerse', dailyVerses)]
    : [];
}

/** The saved verses that pass `statusFilter`, then the previous daily verses. */
export default function VerseList({header, memoryVerses, statusFilter}) {
  const listRef = useRef(null);
  const {sortOrder} = useSortOrder();
  const {dailyVerses, loadNextPage} = usePreviousDailyVerses();
  const deleteVerse = useDeleteVerse();
  useScrollToTop(listRef);

  const savedItems = useMemo(
    () =>
      createSavedItems(
        sortVerses(filterVersesByStatus(memoryVerses, statusFilter), sortOrder),
      ),
    [memoryVerses, sortOrder, statusFilter],
  );
  const showsDailyVerses = statusFilter === 'all';
  const dailyItems = showsDailyVerses ? createDailyItems(dailyVerses) : [];

  function renderItem({item: {type, verse, isFirst, isLast}}) {
    switch (type) {
      case 'emptyState':
        return (
          <EmptyVerseList
            statusFilter={memoryVerses.length > 0 ? statusFilter : 'all'}
          />
        );
      case 'savedHeading':
        return <SortHeading />;
      case 'dailyHeading':
        return (
          <GroupHeading
            title={translate('versesPage.previousDailyVerses')}
            style={styles.dailyHeading}
          />
        );
      default:
        return (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {type === 'savedVerse' ? (
              <SavedVerseRow
                memoryVerse={verse}
                deleteLabel={translate('actions.delete')}
                onDelete={deleteVerse}
              />
            ) : (
              <DailyVerseRow
                dailyVerse={verse}
                isMemorized={isReferenceMemorized(
                  memoryVerses,
                  verse.reference,
                )}
              />
            )}
          </CardSegment>
        );
    }
  }

  return (
    <RemovableRowList
      ref={listRef}
      testID="versesPage.list"
      data={savedItems.concat(dailyItems)}
      getItemType={item => item.type}
      keyExtractor={item => item.verse?.id ?? item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={showsDailyVerses ? loadNextPage : null}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  dailyHeading: {paddingTop: SPACING.xl},
});
