import {
  createCardExcerpt,
  getCardSegments,
  toggleSegment,
} from '../../../logic/share/cardSegments';
import {createMemoryVerseFields} from '../../../logic/verses/memoryVerses';
import {readWebPassage} from '../../factories/readWebPassage';

const PSALM_119 = readWebPassage('Psalm 119:1–176');

function selectOne(number) {
  return {verseStart: number, verseEnd: number};
}

it.each([
  ['extends a selection that still fits', 4, {verseStart: 1, verseEnd: 4}],
  ['restarts a selection that would be too long', 105, selectOne(105)],
  ['keeps the only selected verse', 1, selectOne(1)],
])('%s', (title, number, expected) => {
  expect(
    toggleSegment(selectOne(1), number, getCardSegments(PSALM_119)),
  ).toEqual(expected);
});

it.each([
  ['a passage', PSALM_119],
  ['a saved verse', createMemoryVerseFields(PSALM_119, 'lookup')],
])(
  'gives the verse chosen from %s its own reference',
  (description, passage) => {
    expect(
      createCardExcerpt(passage, getCardSegments(passage), selectOne(105)),
    ).toEqual({
      reference: 'Psalm 119:105',
      translation: 'WEB',
      text: 'Your word is a lamp to my feet, and a light for my path.',
    });
  },
);

it('marks an excerpt of text without verse numbers with ellipses', () => {
  const passage = {...PSALM_119, verses: undefined, verseBoundaries: null};

  expect(
    createCardExcerpt(passage, getCardSegments(passage), selectOne(2)),
  ).toMatchObject({
    reference: 'Psalm 119:1–176',
    text: '… Blessed are those who keep his statutes, who seek him with their whole heart. …',
  });
});
