import {selectPeople} from '../prayer/people';
import {isLiveRecord} from '../records/recordFields';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {containsSearchTerm, getSearchTerms} from '../text/searchTerms';
import {compareNewestFirst, selectNewestRecords} from './recordDates';
import {summarizeRecord} from './summarizeRecord';

const COLLAPSED_RECORD_COUNT = 3;

function selectRecordsByType(sources) {
  const {personMap, requestMap, answerMap} = sources;
  const openRequests = [];
  const answers = [];
  requestMap.forEach(request => {
    const answer = answerMap.get(request.id);
    if (isLiveRecord(answer)) {
      answers.push(answer);
    } else if (isLiveRecord(request)) {
      openRequests.push(request);
    }
  });
  return {
    memoryVerse: sources.memoryVerses,
    person: selectPeople({personMap, requestMap, answerMap, personOrder: []}),
    prayerRequest: openRequests,
    prayerAnswer: answers,
    blessing: sources.blessings,
    journalEntry: sources.journalEntries,
  };
}

function getSearchText(record, sources) {
  // Entries hold most of the text, and splitting off the title would copy it.
  if (record.type === 'journalEntry') {
    return record.plainText;
  }
  const {title, text} = summarizeRecord(record, sources);
  return `${title}\n${text}`;
}

function findMatches(documents, searchTerms) {
  let matches = documents;
  for (const searchTerm of searchTerms) {
    matches = matches.filter(({normalizedText}) =>
      containsSearchTerm(normalizedText, searchTerm),
    );
  }
  return matches.map(({record}) => record);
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
  const groups = Object.entries(selectRecordsByType(sources)).map(
    ([type, records]) => ({
      type,
      documents: records.map(record => ({
        record,
        normalizedText: normalizeSearchText(getSearchText(record, sources)),
      })),
    }),
  );

  return function searchRecords(query, expandedTypes = []) {
    const searchTerms = getSearchTerms(query);
    if (searchTerms.length === 0) {
      return [];
    }
    return groups
      .map(({type, documents}) =>
        createResult(
          type,
          findMatches(documents, searchTerms),
          expandedTypes.includes(type),
        ),
      )
      .filter(({matchCount}) => matchCount > 0);
  };
}
