import {useDeferredValue, useState} from 'react';
import {StyleSheet} from 'react-native';

import SearchField from '../../components/inputs/SearchField';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import TopicResults from './TopicResults';
import WordResults from './WordResults';

const SEARCH_MODES = ['topics', 'words'];

export default function TopicSearchPage({route}) {
  const [typedText, setTypedText] = useState(route.params?.query ?? '');
  const [searchMode, setSearchMode] = useState('topics');
  const query = useDeferredValue(typedText.trim());

  const modeControl = (
    <SegmentedControl
      options={SEARCH_MODES.map(value => ({
        value,
        label: translate(`topicSearchPage.modes.${value}`),
      }))}
      value={searchMode}
      onChange={setSearchMode}
    />
  );

  return (
    <Page avoidsKeyboard testID="topicSearchPage">
      <PageHeader title={translate('topicSearchPage.title')} />
      <Column style={styles.field}>
        <SearchField
          label={translate(`topicSearchPage.fields.${searchMode}`)}
          value={typedText}
          onChangeText={setTypedText}
        />
      </Column>
      {searchMode === 'topics' ? (
        <TopicResults query={query} header={modeControl} />
      ) : (
        <WordResults query={query} header={modeControl} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {paddingBottom: SPACING.sm},
});
