import {translate} from '../localization/translate';
import {createDeterministicId} from '../records/recordIds';
import {TEXT_LIMITS} from '../records/textLimits';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {createImportResult} from './importResult';

/** Returns `[head, rest]`, split between words so that `head` fits in `limit`. */
function splitAtLimit(text, limit) {
  const longestHead = Array.from(text).slice(0, limit).join('');
  if (longestHead === text) {
    return [text, ''];
  }
  const spaceIndex = text.slice(0, longestHead.length + 1).search(/\s\S*$/);
  const headLength = spaceIndex > 0 ? spaceIndex : longestHead.length;
  return [text.slice(0, headLength).trim(), text.slice(headLength).trim()];
}

/** `sourceKey` distinguishes people of the same name in one file. */
export function createImportedPerson(fullName, sourceKey = '') {
  const [name] = splitAtLimit(fullName, TEXT_LIMITS.personName);
  return {
    id: createDeterministicId(
      `person:${normalizeSearchText(fullName)}:${sourceKey}`,
    ),
    name,
    weekdays: null,
    isPaused: false,
  };
}

/**
 * Returns the open requests that hold `fullText`. Text past the limit continues
 * in the notes, and then in another request. Someone listed with no text gets a
 * general request, because only people with a request come up in prayer.
 */
export function createImportedRequests(personId, fullText) {
  const [text, overflow] = splitAtLimit(fullText, TEXT_LIMITS.requestText);
  const [notes, rest] = splitAtLimit(overflow, TEXT_LIMITS.requestNotes);
  const request = {
    id: createDeterministicId(`prayerRequest:${personId}:${fullText}`),
    personId,
    text: text || translate('importers.generalRequest'),
    notes: notes || null,
    status: 'open',
    answerText: null,
    answeredAt: null,
    lastPrayedDate: null,
    isGeneral: fullText === '',
  };
  return rest
    ? [request, ...createImportedRequests(personId, rest)]
    : [request];
}

function removeDuplicates(items) {
  return Array.from(new Map(items.map(item => [item.id, item])).values());
}

/** Builds the import result from rows of `{person?, requests?, skippedRows?}`. */
export function collectPrayerList(rows) {
  const people = removeDuplicates(rows.flatMap(row => row.person ?? []));
  return createImportResult({
    people: people.map((person, sortOrder) => ({...person, sortOrder})),
    prayerRequests: removeDuplicates(rows.flatMap(row => row.requests ?? [])),
    skippedRows: rows.flatMap(row => row.skippedRows ?? []),
  });
}
