import {selectPeople} from '../prayer/people';
import {getLiveRecord} from '../prayer/prayerRequests';
import {isLiveRecord} from '../records/recordFields';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {containsSearchTerms, getSearchTerms} from '../text/searchTerms';
import {compareNewestFirst, selectNewestRecords} from './recordDates';
import {summarizeRecord} from './summarizeRecord';

const COLLAPSED_RECORD_COUNT = 3;
const MAX_SHORT_QUERY_LENGTH = 2;

function selectSearchGroups(sources) {
  const {personMap, requestMap, answerMap} = sources;
  const requests = [...requestMap.values()];
  const getAnswer = request => getLiveRecord(answerMap, request.id);
  return Object.entries({
    memoryVerse: sources.memoryVerses,
    person: selectPeople({personMap, requestMap, answerMap, personOrder: []}),
    prayerRequest: requests.filter(
      request => isLiveRecord(request) && !getAnswer(request),
    ),
    prayerAnswer: requests.map(getAnswer).filter(Boolean),
    blessing: sources.blessings,
    journalEntry: sources.journalEntries,
  }).map(([type, records]) => ({type, records, normalizedTexts: []}));
}

function getSearchText(record, sources) {
  // Entries hold most of the text, and splitting off the title would copy it.
  if (record.type === 'journalEntry') {
    return record.plainText;
  }
  const {title, text} = summarizeRecord(record, sources);
  return `${title}\n${text}`;
}

function createResult(type, matches, isExpanded) {
  const records = isExpanded
    ? matches.sort(compareNewestFirst)
    : selectNewestRecords(matches, COLLAPSED_RECORD_COUNT);
  return {type, matchCount: matches.length, records};
}

/**
 * Returns `searchRecords(query, expandedTypes)`, which gives
 * `[{type, matchCount, records}]` for each type with a match. `records` holds the
 * newest matches, newest first: all of them if the type is in `expandedTypes`.
 *
 * `sources` holds the live `memoryVerses`, `blessings` and `journalEntries`, and
 * `personMap`, `requestMap` and `answerMap`.
 */
export function createRecordSearch(sources) {
  const groups = selectSearchGroups(sources);

  function findMatches({records, normalizedTexts}, searchTerms) {
    // Only a short query matches enough records to repay a literal scan.
    const literalQuery = searchTerms.join(' ');
    const isShortQuery = literalQuery.length <= MAX_SHORT_QUERY_LENGTH;
    return records.filter((record, index) => {
      if (normalizedTexts[index] === undefined) {
        const text = getSearchText(record, sources);
        // Normalizing is most of the cost, and a literal match does not need it.
        if (isShortQuery && text.includes(` ${literalQuery}`)) {
          return true;
        }
        normalizedTexts[index] = normalizeSearchText(text);
      }
      return containsSearchTerms(normalizedTexts[index], searchTerms);
    });
  }

  return function searchRecords(query, expandedTypes = []) {
    const searchTerms = getSearchTerms(query);
    if (searchTerms.length === 0) {
      return [];
    }
    return groups
      .map(group =>
        createResult(
          group.type,
          findMatches(group, searchTerms),
          expandedTypes.includes(group.type),
        ),
      )
      .filter(({matchCount}) => matchCount > 0);
  };
}
