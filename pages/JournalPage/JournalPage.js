import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import GroupHeading from '../../components/layout/GroupHeading';
import Page from '../../components/layout/Page';
import PageList from '../../components/layout/PageList';
import TabHeader from '../../components/layout/TabHeader';
import {useEntryPages} from '../../data/journal/useEntryPages';
import {useLocalDate} from '../../data/stores/clockStore';
import {getMonth} from '../../logic/dates/calendar';
import {createEntryRows} from '../../logic/journal/createEntryRows';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import SearchButton from '../SearchPage/SearchButton';
import DailyCards from './DailyCards';
import EmptyEntryList from './EmptyEntryList';
import EntryCard from './EntryCard';
import JournalCalendar from './JournalCalendar';

function renderRow({item}) {
  return item.type === 'heading' ? (
    <GroupHeading title={item.title} />
  ) : (
    <EntryCard journalEntry={item.journalEntry} />
  );
}

export default function JournalPage({navigation}) {
  const today = useLocalDate();
  const {journalEntries, selectedMonth, selectMonth, loadNextPage} =
    useEntryPages();
  const rows = useMemo(
    () =>
      createEntryRows(journalEntries ?? [], selectedMonth ?? getMonth(today)),
    [journalEntries, selectedMonth, today],
  );
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isCurrentMonth = selectedMonth === null;

  function openTodayEntry() {
    navigation.navigate('JournalEditor', {localDate: today});
  }

  return (
    <Page testID="journalPage">
      <TabHeader title={translate('journalPage.title')}>
        <SearchButton />
        <IconButton
          icon="edit"
          variant="filled"
          label={translate('journalPage.writeToday')}
          onPress={openTodayEntry}
        />
      </TabHeader>
      <PageList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <JournalCalendar
              today={today}
              selectedMonth={selectedMonth}
              onSelectMonth={selectMonth}
            />
            {isCurrentMonth && (
              <DailyCards
                today={today}
                hasEntries={rows.length > 0}
                onWrite={openTodayEntry}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyEntryList
            isLoading={!journalEntries}
            isCurrentMonth={isCurrentMonth}
            onWrite={openTodayEntry}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: SPACING.md, paddingBottom: SPACING.md},
});
