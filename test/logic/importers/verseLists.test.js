import {parseVerseText} from '../../../logic/importers/verses/parseVerseText';

it.each([
  ['lines', 'John 3:16\n1 John 1:9'],
  ['semicolons', 'John 3:16; 1 John 1:9'],
  ['commas', 'jn 3:16,1jn1.9'],
  ['bullets', '• John 3:16\n- [x] 1 John 1:9'],
  ['numbering', '1. John 3:16\n2) 1 John 1:9'],
  ['numbering and no space', '1.John 3:16\n2.1 John 1:9'],
  ['a comma before the verse', 'John 3,16\n1. John 1,9'],
  ['a hyphen after the book number', 'John 3:16\n1-John 1:9'],
  ['one numbered line', '1. John 3:16\n1 John 1:9'],
  ['a topic', 'Salvation: John 3:16; 1 John 1:9'],
  ['numbered labels', 'Week 1 John 3:16\nWeek 2 1 John 1:9'],
  ['numeric dates', '3/1 John 3:16\n3/8 1 John 1:9'],
  ['dates in March', 'Mar 3 - John 3:16\nMar 10: 1 John 1:9'],
  ['a title', 'Verses to learn in 2027!\n\nJohn 3:16\n1 John 1:9'],
  ['bold marks', '- **John 3:16**\n**1 John 1:9**'],
  ['labels', 'Week 1: John 3:16\n1 John 1:9 (grace)'],
  ['a header', '"Reference"\n"John 3:16"\n"1 John 1:9"'],
])('reads references with %s', (_, text) => {
  expect(parseVerseText(text)).toMatchObject({
    memoryVerses: [
      {reference: 'John 3:16', text: '', translation: ''},
      {reference: '1 John 1:9', text: '', translation: ''},
    ],
    skippedRows: [],
  });
});

it.each([
  'John 3:35,36 (KJV)',
  'John 3:35, 36 KJV',
  'John 3,35-36 KJV',
  'John 3:35f KJV',
  'John 3:35-end KJV',
])('reads both verses of %j', text => {
  expect(parseVerseText(text).memoryVerses).toMatchObject([
    {reference: 'John 3:35–36', text: '', translation: 'KJV'},
  ]);
});

it.each([
  ['1. Peter 5:7', '1 Peter 5:7'],
  ['Mar 10 45', 'Mark 10:45'],
  ['Mar 10 v45', 'Mark 10:45'],
])('reads the line %j as %s', (text, reference) => {
  expect(parseVerseText(text).memoryVerses).toMatchObject([{reference}]);
});

it('does not take a comma between verse numbers for the start of the text', () => {
  const {memoryVerses} = parseVerseText('1 Thess 5:16,17 Rejoice. Pray.');

  expect(memoryVerses).toMatchObject([
    {reference: '1 Thessalonians 5:16–17', text: 'Rejoice. Pray.'},
  ]);
});

it.each([
  ['after the reference', 'John 11:35 KJV Jesus, then, wept.'],
  ['after a comma', 'John 11:35 (KJV), Jesus, then, wept.'],
  ['after a dash', 'John 11:35 (kjv) – Jesus, then, wept.'],
  ['before the reference', 'Jesus, then, wept. — John 11:35 (KJV)'],
  ['in a quote block', '> Jesus, then, wept.\n> — John 11:35 (KJV)'],
  ['below the reference', 'John 11:35 KJV\nJesus, then,\nwept.'],
  [
    'below the title of its translation',
    'John 11:35\nKing James Version\nJesus, then, wept.',
  ],
  [
    'above the reference',
    'Jesus, then, wept.\n\u202d\u202dJohn\u202c \u202d11\u202c:\u202d35\u202c \u202dKJV\nhttps://example.com/bible/1/jhn.11.35.KJV',
  ],
])('keeps text that stands %s', (_, text) => {
  expect(parseVerseText(text).memoryVerses).toMatchObject([
    {reference: 'John 11:35', text: 'Jesus, then, wept.', translation: 'KJV'},
  ]);
});

it('keeps a short text in a list of longer ones', () => {
  const text = 'John 11:35 Jesus wept\nPsalm 23:1 The Lord is my shepherd';

  expect(parseVerseText(text).memoryVerses[0].text).toBe('Jesus wept');
});

it('keeps unpunctuated text directly below a reference', () => {
  const text = 'Psalm 23:1\nThe Lord is my shepherd';

  expect(parseVerseText(text).memoryVerses[0].text).toBe(
    'The Lord is my shepherd',
  );
});

it.each([
  '16 Always rejoice. 17 Pray without ceasing.',
  '[16] Always rejoice. [17] Pray without ceasing.',
  '¹⁶Always rejoice. ¹⁷Pray without ceasing.',
])('removes the verse numbers of %j', text => {
  const {memoryVerses} = parseVerseText(`1 Thess 5:16-17\n${text}`);

  expect(memoryVerses[0].text).toBe('Always rejoice. Pray without ceasing.');
});

it.each([
  ['Jesus[a] wept.(AB)', 'Jesus wept.'],
  ['Jesus [b]wept.', 'Jesus wept.'],
  ['[a]nd Jesus wept.', '[a]nd Jesus wept.'],
  ['Jesus, [a] man, wept.', 'Jesus, [a] man, wept.'],
])('removes only the footnote marks of %j', (text, expectedText) => {
  const {memoryVerses} = parseVerseText(`John 11:35\n${text}`);

  expect(memoryVerses[0].text).toBe(expectedText);
});

it.each([
  ['Rev 21:12', 'The wall had 12 gates.'],
  ['Acts 2:41', 'About 3,000 people were added.'],
])('keeps a number that is part of the wording of %s', (reference, text) => {
  const {memoryVerses} = parseVerseText(`${reference}\n${text}`);

  expect(memoryVerses[0].text).toBe(text);
});

it('skips only the invalid references of a line', () => {
  expect(
    parseVerseText('John 3:16, Romans 8:99; Hezekiah 3:1, Jude 20'),
  ).toMatchObject({
    memoryVerses: [{reference: 'John 3:16'}, {reference: 'Jude 1:20'}],
    skippedRows: [{label: 'Romans 8:99'}, {label: 'Hezekiah 3:1'}],
  });
});

it('splits a range across chapters into a verse for each chapter', () => {
  const {memoryVerses} = parseVerseText('John 3:35-4:2');

  expect(memoryVerses.map(verse => verse.reference)).toEqual([
    'John 3:35–36',
    'John 4:1–2',
  ]);
});

it('reports a heading between references instead of using it as text', () => {
  expect(parseVerseText('John 3:16\n\nWeek two\nJohn 3:17')).toMatchObject({
    memoryVerses: [{text: ''}, {text: ''}],
    skippedRows: [{rowNumber: 3, label: 'Week two'}],
  });
});

it.each(['Hezekiah 3:1', 'Hezekiah 3,1'])(
  'reports the mistyped %j on the first line',
  label => {
    expect(parseVerseText(`${label}\nJohn 3:16`).skippedRows).toMatchObject([
      {rowNumber: 1, label},
    ]);
  },
);

it('rejects a list whose text could belong to either adjacent reference', () => {
  const text = 'Jesus wept.\nJohn 11:35\nJohn 3:16\nPray always.\nLuke 18:1';

  expect(() => parseVerseText(text)).toThrow(
    expect.objectContaining({code: 'ambiguousList'}),
  );
});

it('rejects names, even those that are books of the Bible', () => {
  expect(() => parseVerseText('John\nRuth\nMom')).toThrow(
    expect.objectContaining({code: 'noReferences'}),
  );
});
