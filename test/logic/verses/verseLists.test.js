import {parseFormattedReference} from '../../../logic/bible/parseFormattedReference';
import {
  filterVersesByText,
  isReferenceMemorized,
  sortVerses,
} from '../../../logic/verses/verseLists';

function createVerse(reference, fields) {
  return {reference, ...parseFormattedReference(reference), ...fields};
}

function getReferences(verses) {
  return verses.map(verse => verse.reference);
}

describe('sortVerses', () => {
  const verses = [
    createVerse('Psalm 119:105', {
      createdAt: '2027-01-01T08:00:00.000Z',
      status: 'memorized',
      dueDate: '2027-01-09',
    }),
    createVerse('John 3:16', {
      createdAt: '2027-01-03T08:00:00.000Z',
      status: 'memorized',
      dueDate: '2027-03-01',
    }),
    createVerse('Psalm 23:1', {
      createdAt: '2027-01-02T08:00:00.000Z',
      status: 'learning',
      dueDate: null,
    }),
  ];

  it.each([
    ['bibleOrder', ['Psalm 23:1', 'Psalm 119:105', 'John 3:16']],
    ['dateAdded', ['John 3:16', 'Psalm 23:1', 'Psalm 119:105']],
    ['nextReview', ['Psalm 119:105', 'John 3:16', 'Psalm 23:1']],
  ])('sorts by %s', (sortOrder, expectedReferences) => {
    expect(getReferences(sortVerses(verses, sortOrder))).toEqual(
      expectedReferences,
    );
  });
});

describe('filterVersesByText', () => {
  const verses = [
    createVerse('John 11:35', {text: 'Jesus wept.'}),
    createVerse('1 Thessalonians 5:17', {text: 'Pray without ceasing.'}),
  ];

  it.each(['WEPT', 'john 11'])('finds a verse by %j', query => {
    expect(getReferences(filterVersesByText(verses, query))).toEqual([
      'John 11:35',
    ]);
  });
});

describe('isReferenceMemorized', () => {
  it('ignores a verse that is still being learned', () => {
    const verses = [createVerse('John 3:16', {status: 'learning'})];

    expect(isReferenceMemorized(verses, 'John 3:16')).toBe(false);
  });
});
