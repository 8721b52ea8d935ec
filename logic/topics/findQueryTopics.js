import {searchTopics} from './searchTopics';
import {validateReferences} from './validateReferences';

// A book name and a number, at the start: "lost my job 2 weeks ago" is not Job 2.
const LEADING_REFERENCE = /^(\d\w*\s*|i+\s+)?[a-z]+( of [a-z]+)?\.?\s*\d/i;

/** Like searchTopics, but typed references, such as "Romans 8:28", are the one topic. */
export function findQueryTopics(query, topicIndex) {
  const references = LEADING_REFERENCE.test(query)
    ? validateReferences([query])
    : [];
  return references.length > 0
    ? [{name: references[0], references}]
    : searchTopics(query, topicIndex);
}
