import fc from 'fast-check';

import {describeReferenceError} from '../../../logic/bible/describeReferenceError';
import {formatReference} from '../../../logic/bible/formatReference';
import {parseFormattedReference} from '../../../logic/bible/parseFormattedReference';
import {parseReferences} from '../../../logic/bible/parseReferences';

function readReferences(text, translationId) {
  const {references, errors} = parseReferences(text, translationId);
  return {
    references: references.map(formatReference),
    messages: errors.map(describeReferenceError),
  };
}

it('returns verse ranges with OSIS book ids', () => {
  expect(parseReferences('1 Corinthians 13:4-7')).toEqual({
    references: [{book: '1Cor', chapter: 13, verseStart: 4, verseEnd: 7}],
    errors: [],
  });
});

it.each([
  ['Jude 20', 'Jude 1:20'],
  ['Philemon 4-6', 'Philemon 1:4–6'],
  ['Judges 1', 'Judges 1:1–36'],
  ['jn 3 16', 'John 3:16'],
  ['1jn1.9', '1 John 1:9'],
  ['II Tim 3:16', '2 Timothy 3:16'],
  ['first john 1 9', '1 John 1:9'],
  ['Phil 4:6–7', 'Philippians 4:6–7'],
  ['Phil 4:6\u20117', 'Philippians 4:6–7'],
  ['Phillipians 4:13', 'Philippians 4:13'],
  ['Revelations 21:4', 'Revelation 21:4'],
  ['Song of Songs 2:4', 'Song of Solomon 2:4'],
  ['John 3:16 (CSB)', 'John 3:16'],
  ['John 3:16 NASB 1995', 'John 3:16'],
  ['John chapter 3 verse 16', 'John 3:16'],
  ['John 3 v 16 to 18', 'John 3:16–18'],
  ['John 3:16, 17', 'John 3:16–17'],
  ['John 3:16a', 'John 3:16'],
  ['John 3:35ff', 'John 3:35–36'],
  ['John 3:35-end', 'John 3:35–36'],
  ['Gal 5:22f', 'Galatians 5:22–23'],
  ['Proverbs 3:5+6', 'Proverbs 3:5–6'],
  ['John 3:16~18', 'John 3:16–18'],
  ['john 3;16', 'John 3:16'],
  ['John 3,16', 'John 3:16'],
  ['jn3,16-18 (KJV)', 'John 3:16–18'],
  ['John 3,16f', 'John 3:16–17'],
  ['Prov 3,5+6', 'Proverbs 3:5–6'],
  ['1. Cor 13,4', '1 Corinthians 13:4'],
  ['Rom 8, 28', 'Romans 8:28'],
  ['Jude 20,21', 'Jude 1:20–21'],
  ['Jude 1,2', 'Jude 1:1–2'],
  ['John 3 v16,17', 'John 3:16–17'],
  ['1-John 1:9', '1 John 1:9'],
  ['Luke 2:42 when he is 12', 'Luke 2:42'],
  ['https://bible.example/?search=Romans+8%3A28-30', 'Romans 8:28–30'],
  ['https://bible.example/1_john/1-9.htm', '1 John 1:9'],
  ['Ps 119:105-12', 'Psalm 119:105–112'],
  ['  JOHN\u00a03：16 ', 'John 3:16'],
  ['\u202dJohn\u202c \u202d3\u202c:\u202d16\u202c', 'John 3:16'],
])('reads %j as %s', (text, reference) => {
  expect(readReferences(text)).toEqual({references: [reference], messages: []});
});

it.each([
  ['John 3:16-99', 'John 3 has 36 verses.'],
  ['John 3:16-999', 'John 3 has 36 verses.'],
  ['John 3:1600', 'John 3 has 36 verses.'],
  ['John 3:0', 'John 3 has 36 verses.'],
  ['John 3,99', 'John 3 has 36 verses.'],
  [
    'John 3, 16',
    'That comma could mean a verse or another chapter. Write it like John 3:16, or like Psalm 1 and 2.',
  ],
  ['John 22:1', 'John has 21 chapters.'],
  ['John 20-22', 'John has 21 chapters.'],
  ['John 0:1', 'John has 21 chapters.'],
  ['Psalm 151', 'Psalms has 150 chapters.'],
  ['Jude 2:1', 'Jude has one chapter.'],
  ['John 3:18-16', 'That range ends before it starts.'],
  ['John 3:18 to 16', 'That range ends before it starts.'],
  ['John 4:1-3:16', 'That range ends before it starts.'],
  ['John 5-3', 'That range ends before it starts.'],
  ['John 3:16 - Romans 8:28', 'A range has to stay within one book.'],
  ['Timothy 3:16', 'Is that 1 Timothy or 2 Timothy?'],
  ['Corinthians 13:4-7', 'Is that 1 Corinthians or 2 Corinthians?'],
  ['Cor 13:4', 'Is that 1 Corinthians or 2 Corinthians?'],
  ['3 Peter 1:1', 'Is that 1 Peter or 2 Peter?'],
  [
    'Hezekiah 4:12',
    'That doesn’t look like a Bible reference. Try one like John 3:16.',
  ],
])('rejects %j with "%s"', (text, message) => {
  expect(readReferences(text)).toEqual({references: [], messages: [message]});
});

it('returns one item per chapter for a range across chapters', () => {
  expect(readReferences('John 2:24-4:2').references).toEqual([
    'John 2:24–25',
    'John 3:1–36',
    'John 4:1–2',
  ]);
});

it('carries the book over to the next reference in a list', () => {
  expect(readReferences('1 Cor 10:13, verse 31; 13:4').references).toEqual([
    '1 Corinthians 10:13',
    '1 Corinthians 10:31',
    '1 Corinthians 13:4',
  ]);
});

it('reads each line on its own', () => {
  expect(readReferences('Psalm 23\r\n\r\n1 John 1:9').references).toEqual([
    'Psalm 23:1–6',
    '1 John 1:9',
  ]);
});

it('does not read the number of a list item as the number of a book', () => {
  expect(readReferences('1. John 3:16\n2. 1 John 1:9').references).toEqual([
    'John 3:16',
    '1 John 1:9',
  ]);
});

it.each(['Psalm 23;91', 'Psalm 23,91', 'Psalm 23, 91'])(
  'reads %j as two chapters, because there is no such verse',
  text => {
    expect(readReferences(text).references).toEqual([
      'Psalm 23:1–6',
      'Psalm 91:1–16',
    ]);
  },
);

it.each([
  ['John 3,16.18', 'John 3:16, 18'],
  ['Rom 8,28; 12,2', 'Rom 8:28; 12:2'],
  ['Rom 8,38-9,2', 'Rom 8:38-9:2'],
  ['John 3,16, Rom 12:1,2; 1 John 1,9', 'John 3:16; Rom 12:1-2; 1 John 1:9'],
  ['Psalm 23,1 John 1:9', 'Psalm 23; 1 John 1:9'],
  ['Psalm 1+2', 'Psalm 1 and 2'],
])('reads %j like %j', (text, cleanText) => {
  expect(parseReferences(text)).toEqual(parseReferences(cleanText));
});

it('reports an invalid verse that follows a valid one', () => {
  expect(readReferences('John 3:16,99')).toEqual({
    references: ['John 3:16'],
    messages: ['John 3 has 36 verses.'],
  });
});

it('reports an unknown book among valid references', () => {
  expect(parseReferences('John 3:16; Hezekiah 4:1; Rom 8:28').errors).toEqual([
    {code: 'unrecognized', text: 'Hezekiah 4:1'},
  ]);
});

it('reports a number after an unclosed bracket', () => {
  expect(parseReferences('Psalm 23(1').errors).toEqual([
    {code: 'unrecognized', text: '1'},
  ]);
});

it.each(['3 John 15 KJV', '2 Cor 13:14 CSB', 'Romans 14:26'])(
  'accepts %j, which only some translations number',
  text => {
    expect(parseReferences(text).errors).toEqual([]);
  },
);

it('ends a whole chapter at the last verse of the given translation', () => {
  expect(readReferences('Romans 14', 'WEB').references).toEqual([
    'Romans 14:1–26',
  ]);
});

it('states the verse count of the given translation', () => {
  expect(readReferences('Romans 14:30', 'WEB').messages).toEqual([
    'Romans 14 has 26 verses.',
  ]);
});

it('returns nothing for blank text', () => {
  expect(parseReferences(' \n')).toEqual({references: [], errors: []});
});

it('returns only valid verse ranges for any typed text', () => {
  const token = fc.oneof(
    fc.constantFrom('John', 'Ps', 'Jude', 'Tim', 'ff', 'title', 'v', 'KJV'),
    fc.constantFrom(' ', ':', '-', ',', ';', '.', '(', ')', '[', '&'),
    fc.nat(40).map(String),
  );

  fc.assert(
    fc.property(fc.array(token, {minLength: 3, maxLength: 14}), tokens => {
      const {references} = readReferences(tokens.join(''));

      expect(references.map(parseFormattedReference)).not.toContain(null);
    }),
    {seed: 316, numRuns: 1000},
  );
});
