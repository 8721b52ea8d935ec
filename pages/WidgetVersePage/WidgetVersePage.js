import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import CardSegment from '../../components/cards/CardSegment';
import ListGroup from '../../components/cards/ListGroup';
import OptionRow from '../../components/cards/OptionRow';
import SearchField from '../../components/inputs/SearchField';
import GroupHeading from '../../components/layout/GroupHeading';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import {useRecord, useRecords} from '../../data/stores/recordHooks';
import {useSetting} from '../../data/stores/settings';
import {formatCitation} from '../../logic/bible/formatCitation';
import {translate} from '../../logic/localization/translate';
import {truncateAtWord} from '../../logic/text/truncateAtWord';
import {filterVersesByText, sortVerses} from '../../logic/verses/verseLists';
import {SPACING} from '../../styles/spacing';
import {useSaveSetting} from '../SettingsPage/useSaveSetting';
import NoVerses from './NoVerses';

const EXCERPT_LENGTH = 80;

function useMatchingVerses(verses, query) {
  const sortedVerses = useMemo(
    () => sortVerses(verses ?? [], 'dateAdded'),
    [verses],
  );
  return useMemo(
    () => (query ? filterVersesByText(sortedVerses, query) : sortedVerses),
    [sortedVerses, query],
  );
}

export default function WidgetVersePage({navigation}) {
  const [query, setQuery] = useState('');
  const verses = useRecords('memoryVerse');
  const matchingVerses = useMatchingVerses(verses, useDeferredValue(query));
  const pinnedVerseId = useSetting('widgetPinnedVerseId');
  const pinnedVerse = useRecord('memoryVerse', pinnedVerseId);
  const savePinnedVerseId = useSaveSetting('widgetPinnedVerseId');

  async function selectVerse(verseId) {
    if ((await savePinnedVerseId(verseId)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderVerse({item: verse, index}) {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === matchingVerses.length - 1}>
        <OptionRow
          label={formatCitation(verse)}
          description={truncateAtWord(verse.text, EXCERPT_LENGTH)}
          isSelected={verse.id === pinnedVerseId}
          onPress={() => selectVerse(verse.id)}
        />
      </CardSegment>
    );
  }

  return (
    <Page testID="widgetVersePage" avoidsKeyboard>
      <PageHeader title={translate('widgetVersePage.title')} />
      <PageList
        data={matchingVerses}
        keyExtractor={verse => verse.id}
        renderItem={renderVerse}
        ListEmptyComponent={<NoVerses savedCount={verses?.length} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ListGroup>
              <OptionRow
                icon="wb-twilight"
                label={translate('widgets.verse.daily')}
                description={translate('widgetVersePage.dailyDescription')}
                isSelected={pinnedVerse === null}
                onPress={() => selectVerse(null)}
              />
            </ListGroup>
            {verses?.length > 0 && (
              <View>
                <GroupHeading
                  title={translate('widgetVersePage.savedVerses')}
                />
                <SearchField
                  label={translate('widgetVersePage.search')}
                  placeholder={translate('actions.search')}
                  value={query}
                  onChangeText={setQuery}
                />
              </View>
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
