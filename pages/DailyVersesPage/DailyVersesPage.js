import Button from '../../components/buttons/Button';
import CardSegment from '../../components/cards/CardSegment';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {isReferenceMemorized} from '../../logic/verses/verseLists';
import DailyVerseRow from '../VersesPage/DailyVerseRow';
import {usePreviousDailyVerses} from '../VersesPage/usePreviousDailyVerses';

export default function DailyVersesPage({navigation}) {
  const memoryVerses = useMemoryVerses() ?? [];
  const {dailyVerses, isLoading, loadNextPage} = usePreviousDailyVerses();

  function renderVerse({item, index}) {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === dailyVerses.length - 1}>
        <DailyVerseRow
          dailyVerse={item}
          isMemorized={isReferenceMemorized(memoryVerses, item.reference)}
        />
      </CardSegment>
    );
  }

  return (
    <Page testID="dailyVersesPage">
      <PageHeader title={translate('versesPage.previousDailyVerses')} />
      <PageList
        data={dailyVerses}
        keyExtractor={dailyVerse => dailyVerse.id}
        renderItem={renderVerse}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListEmptyComponent={
          isLoading ? (
            <SkeletonCards />
          ) : (
            <EmptyState
              title={translate('dailyVersesPage.emptyTitle')}
              message={translate('dailyVersesPage.emptyMessage')}>
              <Button
                label={translate('dailyVersesPage.readToday')}
                onPress={() => navigation.navigate('Today')}
              />
            </EmptyState>
          )
        }
      />
    </Page>
  );
}
