import {formatCitation} from '../bible/formatCitation';
import {splitEntryTitle} from '../journal/entryText';
import {getPersonName} from '../prayer/people';

function joinLines(...texts) {
  return texts.filter(Boolean).join('\n');
}

/**
 * Returns the `{title, text}` by which `record` is searched and listed.
 * `personMap` and `requestMap` hold records by id, tombstones included.
 */
export function summarizeRecord(record, {personMap, requestMap}) {
  switch (record.type) {
    case 'journalEntry':
      return splitEntryTitle(record);
    case 'blessing':
      return {title: '', text: record.text};
    case 'memoryVerse':
      return {title: formatCitation(record), text: record.text};
    case 'person':
      return {title: getPersonName(record), text: ''};
    case 'prayerRequest':
      return {
        title: getPersonName(personMap.get(record.personId)),
        text: joinLines(record.text, record.notes, record.passage?.reference),
      };
    case 'prayerAnswer': {
      const request = requestMap.get(record.id);
      return {
        title: getPersonName(personMap.get(request.personId)),
        text: joinLines(
          request.text,
          record.answerText,
          request.notes,
          request.passage?.reference,
        ),
      };
    }
    default:
      throw new RangeError(`record.type ${record.type} has no summary`);
  }
}
