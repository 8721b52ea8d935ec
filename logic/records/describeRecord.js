import {formatDate} from '../dates/formatDates';
import {translate} from '../localization/translate';

function getTitle(type, fields) {
  if (type === 'memoryVerse') {
    return fields.reference;
  }
  return type === 'journalEntry'
    ? translate('records.datedEntry', {
        date: formatDate(fields.date, 'shortDate'),
      })
    : translate(`records.types.${type}`);
}

function getText(type, fields) {
  switch (type) {
    case 'collection':
    case 'person':
      return fields.name;
    case 'journalEntry':
      return fields.plainText;
    case 'prayerAnswer':
      return fields.answerText;
    case 'prayerRequest':
      return [fields.text, fields.notes].filter(Boolean).join('\n\n');
    default:
      return fields.text;
  }
}

/** Returns `{type, title, text}`. A conflict copy is described as the version that it holds. */
export function describeRecord(record) {
  const [type, fields] =
    record.type === 'conflictCopy'
      ? [record.recordType, record.recordFields]
      : [record.type, record];
  return {type, title: getTitle(type, fields), text: getText(type, fields)};
}
