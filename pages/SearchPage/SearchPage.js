import {useDeferredValue, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import SearchField from '../../components/inputs/SearchField';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import RecordGroupList from './RecordGroupList';
import SearchEmptyState from './SearchEmptyState';
import {useSearchGroups} from './useSearchGroups';

export default function SearchPage({route}) {
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText.trim());
  const groups = useSearchGroups(query, route.params.tabName);
  const listRef = useRef(null);

  function handleChangeText(text) {
    setTypedText(text);
    listRef.current.scrollToTop({animated: false});
  }

  return (
    <Page avoidsKeyboard testID="searchPage">
      <PageHeader title={translate('searchPage.title')} />
      <Column style={styles.field}>
        <SearchField
          autoFocus
          label={translate('searchPage.fieldLabel')}
          value={typedText}
          onChangeText={handleChangeText}
        />
      </Column>
      <RecordGroupList
        ref={listRef}
        groups={groups}
        query={query}
        emptyState={<SearchEmptyState query={query} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {paddingBottom: SPACING.sm},
});
