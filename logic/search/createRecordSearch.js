import {selectPeople} from '../prayer/people';
import {getLiveRecord} from '../prayer/prayerRequests';
import {isLiveRecord} from '../records/recordFields';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {containsSearchTerms, getSearchTerms} from '../text/searchTerms';
import {compareNewestFirst} from './recordDates';
import {summarizeRecord} from './summarizeRecord';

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

/**
 * Returns `searchRecords(query)`, which gives `[{type, records}]` for each type
 * with a match, newest record first. `sources` holds the live `memoryVerses`,
 * `blessings` and `journalEntries`, and `personMap`, `requestMap` and `answerMap`.
 */
export function createRecordSearch(sources) {
  const groups = selectSearchGroups(sources);

  function normalizeRecord(record) {
    // Entries hold most of the text, and splitting off the title would copy it.
    if (record.type === 'journalEntry') {
      return normalizeSearchText(record.plainText);
    }
    const {title, text} = summarizeRecord(record, sources);
    return normalizeSearchText(`${title}\n${text}`);
  }

  function findMatches({records, normalizedTexts}, searchTerms) {
    return records.filter((record, index) => {
      normalizedTexts[index] ??= normalizeRecord(record);
      return containsSearchTerms(normalizedTexts[index], searchTerms);
    });
  }

  return function searchRecords(query) {
    const searchTerms = getSearchTerms(query);
    if (searchTerms.length === 0) {
      return [];
    }
    return groups
      .map(group => ({
        type: group.type,
        records: findMatches(group, searchTerms).sort(compareNewestFirst),
      }))
      .filter(({records}) => records.length > 0);
  };
}
