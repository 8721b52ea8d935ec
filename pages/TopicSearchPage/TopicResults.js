import {useMemo, useState} from 'react';

import {useServices} from '../../data/AppContext';
import topicIndex from '../../data/content/topics.json';
import {searchTopics} from '../../logic/topics/searchTopics';
import {validateReferences} from '../../logic/topics/validateReferences';
import TopicBrowser from './TopicBrowser';
import TopicMatches from './TopicMatches';

const MIN_QUERY_LENGTH = 3;

// A typed reference, such as "Romans 8:28", is offered like a topic.
function findTopics(query) {
  const references = /\d/.test(query) ? validateReferences([query]) : [];
  const topics = searchTopics(query, topicIndex);
  return references.length > 0
    ? [{name: references[0], references}, ...topics]
    : topics;
}

/** The matches for `query`, or the preset topics to browse if there can be none. */
export default function TopicResults({query, header}) {
  const {topicAI} = useServices();
  const [isAIAvailable] = useState(topicAI.isAvailable);
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const topics = useMemo(
    () => (hasQuery ? findTopics(query) : []),
    [hasQuery, query],
  );

  return hasQuery && (topics.length > 0 || isAIAvailable) ? (
    <TopicMatches
      header={header}
      query={query}
      topics={topics}
      isAIAvailable={isAIAvailable}
    />
  ) : (
    <TopicBrowser
      header={header}
      hasFailedQuery={hasQuery}
      isAIAvailable={isAIAvailable}
    />
  );
}
