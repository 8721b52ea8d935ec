import {useMemo, useState} from 'react';

import {useServices} from '../../data/AppContext';
import topicIndex from '../../data/content/topics.json';
import {findQueryTopics} from '../../logic/topics/findQueryTopics';
import TopicBrowser from './TopicBrowser';
import TopicMatches from './TopicMatches';

const MIN_QUERY_LENGTH = 3;

/** The matches for `query`, or the preset topics to browse if there can be none. */
export default function TopicResults({query, header}) {
  const {topicAI} = useServices();
  const [isAIAvailable] = useState(topicAI.isAvailable);
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const topics = useMemo(
    () => (hasQuery ? findQueryTopics(query, topicIndex) : []),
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
