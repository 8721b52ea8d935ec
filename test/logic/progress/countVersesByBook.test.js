import {countVersesByBook} from '../../../logic/progress/countVersesByBook';

describe('countVersesByBook', () => {
  it('orders books by count and then as in the Bible', () => {
    const memoryVerses = ['Acts', 'Rom', 'Gen', 'Rom'].map(book => ({book}));

    expect(countVersesByBook(memoryVerses)).toEqual([
      {bookName: 'Romans', verseCount: 2},
      {bookName: 'Genesis', verseCount: 1},
      {bookName: 'Acts', verseCount: 1},
    ]);
  });
});
