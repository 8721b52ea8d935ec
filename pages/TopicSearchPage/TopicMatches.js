import {useState} from 'react';

import Notice from '../../components/cards/Notice';
import {usePassageList} from '../../data/queries/usePassageList';
import {translate} from '../../logic/localization/translate';
import ChipSelector from './ChipSelector';
import PassageList from './PassageList';
import SuggestionList from './SuggestionList';

/** The verses of the best of `topics`. The others, then TopicAI, are chips. */
export default function TopicMatches({header, query, topics, isAIAvailable}) {
  const [selection, setSelection] = useState(null);
  const selectedIndex = selection?.query === query ? selection.index : 0;
  const selectedTopic = topics[selectedIndex];
  const passageList = usePassageList(selectedTopic?.references ?? []);

  const options = topics.map(({name}) => ({label: name}));
  if (isAIAvailable) {
    options.push({
      icon: 'auto-awesome',
      label: translate('topicSearchPage.suggestions.title'),
    });
  }

  const listHeader = (
    <>
      {header}
      <ChipSelector
        options={options}
        selectedIndex={selectedIndex}
        onSelect={index => setSelection({query, index})}
      />
      {topics.some(({isCrisis}) => isCrisis) && (
        <Notice
          icon="favorite"
          message={translate('topicSearchPage.crisisNote')}
        />
      )}
    </>
  );

  return selectedTopic ? (
    <PassageList
      header={listHeader}
      passageList={passageList}
      scrollResetKey={query}
    />
  ) : (
    <SuggestionList header={listHeader} query={query} />
  );
}
