import {parseImportFile} from '../../../logic/importers/parseImportFile';
import {parseVerseText} from '../../../logic/importers/verses/parseVerseText';
import {readFixture} from '../../readFixture';

describe('a Bible Memory export', () => {
  const {memoryVerses} = parseImportFile(
    readFixture('imports/bible-memory.csv'),
  );

  it('keeps the wording and translation of a field that spans lines', () => {
    expect(memoryVerses[1]).toMatchObject({
      reference: 'Psalm 23:1–2',
      book: 'Ps',
      chapter: 23,
      verseStart: 1,
      verseEnd: 2,
      translation: 'ASV',
      text: 'Jehovah is my shepherd; I shall not want. He maketh me to lie down in green pastures; He leadeth me beside still waters.',
    });
  });

  it('joins the collections of a repeated verse', () => {
    expect(memoryVerses.map(verse => verse.collectionNames)).toEqual([
      ['Comfort', 'Short verses'],
      ['Comfort'],
      [],
      ['Short verses'],
    ]);
  });

  it('keeps the collection and progress when the header was deleted', () => {
    expect(
      parseVerseText('John 11:35,Jesus wept.,KJV,Comfort,3,14').memoryVerses,
    ).toMatchObject([
      {collectionNames: ['Comfort'], daysUntilReview: 3, intervalDays: 14},
    ]);
  });

  it('keeps the review progress', () => {
    expect(memoryVerses).toMatchObject([
      {status: 'memorized', daysUntilReview: 3, intervalDays: 14},
      {status: 'memorized', daysUntilReview: -2, intervalDays: 30},
      {status: 'learning', daysUntilReview: null, intervalDays: null},
      {status: 'memorized', daysUntilReview: 0, intervalDays: 1},
    ]);
  });
});

describe('an Anki export', () => {
  const {memoryVerses} = parseImportFile(readFixture('imports/anki.txt'));

  it('reads the text of HTML, cloze and sound fields', () => {
    expect(memoryVerses).toMatchObject([
      {
        reference: 'Psalm 46:1',
        text: 'God is our refuge and strength, A very present help in trouble.',
      },
      {reference: 'John 11:35', text: 'Jesus wept.', translation: 'KJV'},
    ]);
  });

  it('reads a reference and its text from one field', () => {
    const text = '#separator:tab\nJohn 11:35 Jesus {{c1::wept}}.\t';

    expect(parseVerseText(text).memoryVerses).toMatchObject([
      {reference: 'John 11:35', text: 'Jesus wept.'},
    ]);
  });

  it('reads notes whose fields are in different orders', () => {
    const text =
      '#separator:tab\nJohn 11:35\tJesus wept\nAlways rejoice\t1 Thess 5:16';

    expect(parseVerseText(text).memoryVerses).toMatchObject([
      {reference: 'John 11:35', text: 'Jesus wept'},
      {reference: '1 Thessalonians 5:16', text: 'Always rejoice'},
    ]);
  });

  it('turns decks and tags into collections', () => {
    expect(memoryVerses.map(verse => verse.collectionNames)).toEqual([
      ['Psalms', 'hard days'],
      [],
    ]);
  });
});
