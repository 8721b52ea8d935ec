import {parseNameList} from '../../../logic/importers/parseNameList';

it.each([
  ['lines', 'Mom\r\n\r\nMary-Jo\r\n'],
  ['commas', 'Mom, Mary-Jo,'],
  ['a final conjunction', 'Mom, and Mary-Jo'],
  ['numbering and no space', '1.Mom\n2)Mary-Jo'],
  ['bullets', '• Mom\n- Mary-Jo'],
  ['a number column', '1\tMom\n2\tMary-Jo'],
  ['a title', 'Prayer list\n1. Mom\n2. Mary-Jo'],
  ['headings', 'Family:\nMom\nFriends:\nMary-Jo'],
  ['a repeated name', 'mom\nMary-Jo\nMom'],
])('reads names with %s', (_, text) => {
  expect(parseNameList(text).people).toMatchObject([
    {name: 'Mom'},
    {name: 'Mary-Jo'},
  ]);
});

it.each([': ', ':', ' - ', '- ', ' -- ', ' -> ', '—', '\t'])(
  'reads a request after %j',
  separator => {
    expect(
      parseNameList(`Mom${separator}Peace, at 6:30 - and rest`),
    ).toMatchObject({
      people: [{name: 'Mom'}],
      prayerRequests: [{text: 'Peace, at 6:30 - and rest'}],
    });
  },
);

it('reports a line that is too long for a name', () => {
  expect(parseNameList(`Mom\n${'a'.repeat(61)}`).skippedRows).toMatchObject([
    {rowNumber: 2, reason: expect.stringContaining('up to 60 characters')},
  ]);
});

it('reports a heading, which could be a person with requests below', () => {
  expect(parseNameList('Mom:\nSurgery').skippedRows).toMatchObject([
    {label: 'Mom:', reason: expect.stringContaining('heading')},
  ]);
});

it('keeps a number that is part of a name', () => {
  expect(parseNameList('4-H club').people).toMatchObject([{name: '4-H club'}]);
});
