import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import TabHeader from '../../components/layout/TabHeader';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import SearchButton from '../SearchPage/SearchButton';
import DueBanner from './DueBanner';
import TopicChips from './TopicChips';
import VerseList from './VerseList';

const STATUS_FILTERS = ['all', 'learning', 'memorized'];
// Beyond this count, the daily verses at the end of the list are hard to reach.
const LONG_LIST_VERSE_COUNT = 10;

export default function VersesPage() {
  const navigation = useNavigation();
  const memoryVerses = useMemoryVerses();
  const [statusFilter, setStatusFilter] = useState('all');

  const header = (
    <View style={styles.header}>
      {memoryVerses?.length > 0 && (
        <>
          <DueBanner memoryVerses={memoryVerses} />
          <TopicChips />
        </>
      )}
      <SegmentedControl
        options={STATUS_FILTERS.map(value => ({
          value,
          label: translate(`versesPage.filters.${value}`),
        }))}
        value={statusFilter}
        onChange={setStatusFilter}
      />
    </View>
  );

  return (
    <Page testID="versesPage">
      <TabHeader title={translate('tabs.Verses')}>
        {memoryVerses?.length > LONG_LIST_VERSE_COUNT && (
          <IconButton
            icon="history"
            variant="surface"
            label={translate('versesPage.previousDailyVerses')}
            onPress={() => navigation.navigate('DailyVerses')}
          />
        )}
        <SearchButton />
        <IconButton
          icon="add"
          variant="filled"
          label={translate('versesPage.add')}
          onPress={() => navigation.navigate('Lookup')}
        />
      </TabHeader>
      {memoryVerses ? (
        <VerseList
          header={header}
          memoryVerses={memoryVerses}
          statusFilter={statusFilter}
        />
      ) : (
        <PageScrollView>
          <SkeletonCards />
        </PageScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.sm},
});
