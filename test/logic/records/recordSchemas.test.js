import {createConflictCopy} from '../../../logic/records/conflictCopies';
import {findRecordIssue} from '../../../logic/records/recordSchemas';
import {DEFAULT_SETTINGS} from '../../../logic/settings/defaultSettings';
import {createRecord} from '../../factories/createRecord';
import {BLESSING} from '../../factories/syncRecords';

it.each([
  ['an unknown field', {...BLESSING, color: 'blue'}],
  ['500 emoji', {...BLESSING, text: '🙏'.repeat(500)}],
  ['an unknown setting', createRecord('setting', 'fontName', {value: 'Serif'})],
])('accepts %s', (_, record) => {
  expect(findRecordIssue(record)).toBeNull();
});

it.each([
  ['text', {...BLESSING, text: 'a'.repeat(501)}],
  ['date', {...BLESSING, date: '2027-02-30'}],
  ['updatedAt', {...BLESSING, updatedAt: '2027-01-08'}],
  ['type', {...BLESSING, type: 'sermon'}],
  ['value', createRecord('setting', 'appTheme', {value: 13})],
  ['recordFields.text', createConflictCopy({...BLESSING, text: 7})],
  [null, null],
])('names the invalid field %s', (expectedField, record) => {
  expect(findRecordIssue(record).field).toBe(expectedField);
});

describe.each(Object.entries(DEFAULT_SETTINGS))('setting %s', (name, value) => {
  it('accepts its default', () => {
    expect(findRecordIssue(createRecord('setting', name, {value}))).toBeNull();
  });

  it('has a schema', () => {
    expect(
      findRecordIssue(createRecord('setting', name, {value: -1})),
    ).not.toBeNull();
  });
});
