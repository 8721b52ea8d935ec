import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import HeaderButton from '../../components/buttons/HeaderButton';
import CardSegment from '../../components/cards/CardSegment';
import SearchField from '../../components/inputs/SearchField';
import Column from '../../components/layout/Column';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import IconTile from '../../components/text/IconTile';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {truncateAtWord} from '../../logic/text/truncateAtWord';
import {filterVersesByText, sortVerses} from '../../logic/verses/verseLists';
import {SPACING} from '../../styles/spacing';
import MembershipRow from '../VerseCollectionsPage/MembershipRow';
import {useSortOrder} from '../VersesPage/useSortOrder';

const MAX_EXCERPT_LENGTH = 36;

/** Chooses the saved verses that one collection holds. */
export default function CollectionVersesPage({route}) {
  const navigation = useNavigation();
  const memoryVerses = useMemoryVerses();
  const {sortOrder} = useSortOrder();
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText);
  const sortedVerses = useMemo(
    () => sortVerses(memoryVerses ?? [], sortOrder),
    [memoryVerses, sortOrder],
  );
  const verses = useMemo(
    () => filterVersesByText(sortedVerses, query),
    [query, sortedVerses],
  );
  const emptyKey = `collectionVersesPage.${query ? 'noMatch' : 'empty'}`;

  function renderVerse({item, index}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === verses.length - 1}>
        <MembershipRow
          collectionId={route.params.collectionId}
          verseId={item.id}
          label={item.reference}
          description={truncateAtWord(item.text, MAX_EXCERPT_LENGTH)}
        />
      </CardSegment>
    );
  }

  return (
    <Page avoidsKeyboard testID="collectionVersesPage">
      <PageHeader title={translate('collectionVersesPage.title')}>
        <HeaderButton
          label={translate('actions.done')}
          onPress={() => navigation.goBack()}
        />
      </PageHeader>
      {sortedVerses.length > 0 && (
        <Column style={styles.field}>
          <SearchField
            label={translate('collectionVersesPage.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        </Column>
      )}
      <PageList
        data={verses}
        keyExtractor={verse => verse.id}
        renderItem={renderVerse}
        ListEmptyComponent={
          <EmptyState
            artwork={query ? <IconTile name="search-off" size={64} /> : null}
            title={translate(`${emptyKey}.title`)}
            message={translate(`${emptyKey}.message`)}>
            <Button
              label={translate('versesPage.lookUp')}
              onPress={() => navigation.navigate('Lookup')}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {paddingBottom: SPACING.sm},
});
