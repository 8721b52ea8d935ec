import {utf8fromString} from '@exodus/bytes/utf8.js';
import {utf16fromString} from '@exodus/bytes/utf16.js';

import '../../../dev/installTextEncoder';
import {createSampleRecords} from '../../../dev/sampleData/createSampleRecords';
import {createBackupEntries} from '../../../logic/backup/createBackupEntries';
import {parseBackupFile} from '../../../logic/backup/parseBackupFile';
import {parseImportFile} from '../../../logic/importers/parseImportFile';
import {parseNameList} from '../../../logic/importers/parseNameList';
import {DEFAULT_SETTINGS} from '../../../logic/settings/defaultSettings';
import dayOneJournal from '../../fixtures/imports/day-one.json';
import prayerMateExport from '../../fixtures/imports/prayermate.json';

function parseText(text) {
  return parseImportFile({fileName: 'export', bytes: utf8fromString(text)});
}

function listVerses(text) {
  return parseText(text).memoryVerses.map(
    verse => `${verse.reference} ${verse.text}`,
  );
}

function countRestoredEntries() {
  const localDate = '2027-01-08';
  const records = createSampleRecords({yearCount: 1, localDate, seed: 1});
  const [{path, text}] = createBackupEntries(records, {
    localDate,
    settings: DEFAULT_SETTINGS,
  });
  const backup = parseBackupFile({
    fileName: path,
    bytes: utf8fromString(text),
  });
  return backup.records.filter(record => record.type === 'journalEntry').length;
}

export default [
  {
    name: 'reads back a year’s backup',
    run: countRestoredEntries,
    expected: 365,
  },
  {
    name: 'reads a verse table',
    run: () => listVerses('My verses\nRef;Text\njn 11:35; "Y lloró Jesús."'),
    expected: ['John 11:35 Y lloró Jesús.'],
  },
  {
    name: 'reads a verse list',
    run: () => listVerses('• \u202dJohn 11:35 (KJV)\n³⁵Jesus wept.'),
    expected: ['John 11:35 Jesus wept.'],
  },
  {
    name: 'reads Anki text',
    run: () => listVerses('#html:true\n<b>John 11:35</b>\tJesus&nbsp;wept.'),
    expected: ['John 11:35 Jesus wept.'],
  },
  {
    name: 'reads a Day One journal',
    run: () =>
      parseText(JSON.stringify({entries: dayOneJournal.entries.slice(0, 1)}))
        .journalEntries[0].body,
    expected: 'Evening at the café. Well-earned rest!',
  },
  {
    name: 'reads a UTF-16 PrayerMate export',
    run() {
      const text = `\ufeff${JSON.stringify(prayerMateExport)}`;
      const bytes = utf16fromString(text, 'uint8-le');
      const [{name, weekdays}] = parseImportFile({
        fileName: 'export',
        bytes,
      }).people;
      return {name, weekdays};
    },
    expected: {name: 'Zoë', weekdays: [0, 6]},
  },
  {
    name: 'reads a list of names',
    run: () =>
      parseNameList('1. Mom: rest\n2. Zoë').people.map(({name}) => name),
    expected: ['Mom', 'Zoë'],
  },
];
