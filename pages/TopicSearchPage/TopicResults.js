import {useMemo, useState} from 'react';

import Notice from '../../components/cards/Notice';
import {useServices} from '../../data/AppContext';
import topicIndex from '../../data/content/topics.json';
import {translate} from '../../logic/localization/translate';
import {searchTopics} from '../../logic/topics/searchTopics';
import {validateReferences} from '../../logic/topics/validateReferences';
import ChipSelector from './ChipSelector';
import ReferenceList from './ReferenceList';
import SuggestionList from './SuggestionList';
import TopicBrowser from './TopicBrowser';

const MIN_QUERY_LENGTH = 3;

// A typed reference, such as "Romans 8:28", is offered like a topic.
function findTopics(query) {
  const references = /\d/.test(query) ? validateReferences([query]) : [];
  const topics = searchTopics(query, topicIndex);
  return references.length > 0
    ? [{name: references[0], references}, ...topics]
    : topics;
}

/** The verses of the best topic for `query`, with the other topics and TopicAI as chips. */
export default function TopicResults({query, header}) {
  const {topicAI} = useServices();
  const [isAIAvailable] = useState(topicAI.isAvailable);
  const [selection, setSelection] = useState(null);
  const topics = useMemo(() => findTopics(query), [query]);
  const hasQuery = query.length >= MIN_QUERY_LENGTH;

  if (!hasQuery || (topics.length === 0 && !isAIAvailable)) {
    return (
      <TopicBrowser
        header={header}
        hasFailedQuery={hasQuery}
        isAIAvailable={isAIAvailable}
      />
    );
  }

  // The chip after the last topic stands for TopicAI.
  const selectedIndex = selection?.query === query ? selection.index : 0;
  const selectedTopic = topics[selectedIndex];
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
    <ReferenceList
      header={listHeader}
      references={selectedTopic.references}
      scrollResetKey={query}
    />
  ) : (
    <SuggestionList header={listHeader} query={query} />
  );
}
