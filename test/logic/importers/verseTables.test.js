import {parseImportFile} from '../../../logic/importers/parseImportFile';
import {createTextFile} from '../../factories/createFile';

function parseTable(text) {
  return parseImportFile(createTextFile('verses.csv', text));
}

it.each([
  ['semicolons', 'Reference;Text;Version\nJohn 11:35;Jesus, then, wept.;KJV'],
  ['tabs', 'Reference\tText\tVersion\nJohn 11:35\tJesus, then, wept.\tKJV'],
  [
    'spaces after commas',
    'Reference, Text, Version\nJohn 11:35, "Jesus, then, wept.", KJV',
  ],
  [
    'other letter case',
    'REFERENCE,TEXT,VERSION\njohn 11:35,"Jesus, then, wept.",kjv',
  ],
  ['other headers', 'Bible,Verse,Passage\nKJV,"Jesus, then, wept.",Jn 11.35'],
  [
    'the translation in a header',
    'Bible verse reference,Text (KJV)\nJohn 11:35,"Jesus, then, wept."',
  ],
  [
    'the title of a translation',
    'John 11:35,"Jesus, then, wept.",King James Version',
  ],
  ['HTML', '<b>John 11:35</b>\t<sup>35</sup>Jesus,&nbsp;then,<br>wept.\tKJV'],
  ['unknown headers', 'Front,Back,Src\nJohn 11:35,"Jesus, then, wept.",KJV'],
  [
    'a header sorted to the end',
    'John 11:35,"Jesus, then, wept.",KJV\nRef,Text,Version',
  ],
  ['spaces and no header', 'John 11:35, "Jesus, then, wept." , KJV'],
  ['a comma before the verse', 'John 11,35;Jesus, then, wept.;KJV'],
  ['a comma in a quoted reference', '"John 11,35","Jesus, then, wept.",KJV'],
  [
    'a date after the reference',
    'John 11:35,2024-01-05,"Jesus, then, wept.",KJV',
  ],
  ['dates in March', 'Mar 3,John 11:35,"Jesus, then, wept.",KJV'],
  ['a number after the reference', 'John 11:35,40,"Jesus, then, wept.",KJV'],
  [
    'a column for the book',
    'Book,Verse,Text,Version\nJohn,11:35,"Jesus, then, wept.",KJV',
  ],
  ['no header', '1,John 11:35,"Jesus, then, wept.",KJV'],
  [
    'a title',
    'John 11,,\nSaved 2024-05-01 10:30,,\n\nRef,Text,Version\nJohn 11:35,"Jesus, then, wept.",KJV',
  ],
  [
    'empty rows',
    '\r\nRef,Text,Version\r\n,,\r\nJohn 11:35,"Jesus, then, wept.",KJV\r\n\r\n',
  ],
  [
    'a split reference',
    'Book,Chapter,Verse,Text,Version\nJohn,11.0,35.0,"Jesus, then, wept.",KJV',
  ],
])('reads a table with %s', (_, text) => {
  expect(parseTable(text)).toMatchObject({
    memoryVerses: [
      {reference: 'John 11:35', text: 'Jesus, then, wept.', translation: 'KJV'},
    ],
    skippedRows: [],
  });
});

it.each([
  ['notes', 'Reference,Notes\nJohn 11:35,Grandma taught me this one.'],
  ['an unlabelled topic', 'John 11:35,Grief and loss'],
])('does not take %s for the text of a verse', (_, text) => {
  expect(parseTable(text).memoryVerses).toMatchObject([{text: ''}]);
});

it.each([
  ['its header', 'No,Reference,Notes\n1,John 11:35,From Grandma', 'Notes'],
  ['its first cell', '1,John 11:35,Grief\n2,Jude 20,Faith', 'Grief'],
])('names a column that it leaves out by %s', (_, text, expectedName) => {
  expect(parseTable(text).omittedColumnNames).toEqual([expectedName]);
});

it('keeps a quotation mark that starts a tab-separated text', () => {
  const {memoryVerses} = parseTable(
    'John 1:43\t"Follow me," he said.\nJohn 11:35\tJesus wept.',
  );

  expect(memoryVerses.map(verse => verse.text)).toEqual([
    '"Follow me," he said.',
    'Jesus wept.',
  ]);
});

it('reads a text column that starts with its verse number', () => {
  expect(parseTable('John 11:35,35 Jesus wept.').memoryVerses).toMatchObject([
    {reference: 'John 11:35', text: 'Jesus wept.'},
  ]);
});

it('skips a row with an unquoted comma in its reference', () => {
  expect(
    parseTable('John 11:35,Jesus wept.\n1 Thess 5:16,17,Rejoice. Pray.')
      .skippedRows,
  ).toMatchObject([{rowNumber: 2}]);
});

it.each(['Yes', 'Completed', '✅', '✔️'])(
  'reads %s as the mark of a memorized verse',
  mark => {
    const {memoryVerses} = parseTable(
      `Verse,Memorized?\nJohn 3:16,${mark}\nJohn 3:17,No`,
    );

    expect(memoryVerses.map(verse => verse.status)).toEqual([
      'memorized',
      'learning',
    ]);
  },
);

it.each(['14', '14.0', '14,0', '14 days'])(
  'reads the interval %s',
  interval => {
    const {memoryVerses} = parseTable(
      `Reference;Interval\nJohn 3:16;${interval}`,
    );

    expect(memoryVerses[0].intervalDays).toBe(14);
  },
);

it.each([
  ['John 3:16-99,,', 'John 3 has 36 verses.'],
  ['Hezekiah 3:1,,', 'No Bible reference was recognized.'],
  ['John 3:36-4:1,Some words.,', /several passages/],
  ['John 3:16,,1.234', /“1.234” isn’t a clear number of days/],
  ['John 3:16,For God so loved, that he gave,7', /too many columns/],
])('skips the row %s with its reason', (row, expectedReason) => {
  expect(
    parseTable(`Reference,Text,Interval\n${row}\nJude 20,,`),
  ).toMatchObject({
    memoryVerses: [{reference: 'Jude 1:20'}],
    skippedRows: [
      {rowNumber: 2, reason: expect.stringMatching(expectedReason)},
    ],
  });
});

it('does not read the verse number as the chapter when that cell is empty', () => {
  expect(parseTable('Book,Chapter,Verse\nJohn,,16').skippedRows).toMatchObject([
    {rowNumber: 2, reason: 'The chapter and verse should be whole numbers.'},
  ]);
});

it('rejects a quotation that would swallow the following rows', () => {
  expect(() =>
    parseTable('Reference,Text\nJohn 3:16,"For God\nJohn 3:17,For'),
  ).toThrow(
    expect.objectContaining({code: 'unbalancedQuote', details: {rowNumber: 2}}),
  );
});

it('rejects a legacy code page instead of replacing its characters', () => {
  const bytes = new Uint8Array(Buffer.from('Ps 24:1,the Lord\x92s', 'latin1'));

  expect(() => parseImportFile({fileName: 'verses.csv', bytes})).toThrow(
    expect.objectContaining({code: 'encoding'}),
  );
});
