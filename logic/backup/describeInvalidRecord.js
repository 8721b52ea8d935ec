import {translate} from '../localization/translate';
import {truncateAtWord} from '../text/truncateAtWord';

const LABEL_FIELD_NAMES = ['reference', 'name', 'text', 'answerText', 'date'];
const MAX_LABEL_LENGTH = 40;

function getProblem(record, {field, message}) {
  const value = field.split('.').reduce((parent, key) => parent?.[key], record);
  if (value === undefined || value === null) {
    return 'missing';
  }
  return message.includes('code points') ? 'tooLong' : 'invalid';
}

/** Returns the user's words for which `record` is invalid, and why. */
export function describeInvalidRecord(record, index, issue) {
  const label = LABEL_FIELD_NAMES.map(name => record[name]).find(
    value => typeof value === 'string' && value !== '',
  );
  return {
    item: translate(`invalidRecord.${label ? 'labelledItem' : 'item'}`, {
      kind: translate(`invalidRecord.kinds.${record.type}`),
      position: index + 1,
      label: truncateAtWord(label ?? '', MAX_LABEL_LENGTH),
    }),
    problem: translate(`invalidRecord.${getProblem(record, issue)}`, {
      field: issue.field,
    }),
  };
}
