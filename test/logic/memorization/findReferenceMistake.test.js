import {findReferenceMistake} from '../../../logic/memorization/findReferenceMistake';

const PASSAGE = {
  book: 'John',
  chapter: 3,
  verseStart: 16,
  verseEnd: 17,
  translation: 'WEB',
};

it.each([
  ['John 3:16–17', null],
  ['jn 3 16-17', null],
  ['John 3:16,17', null],
  ['John 3:16', 'verse'],
  ['John 3:16-99', 'verse'],
  ['John 4:16-17', 'chapter'],
  ['1 John 3:16-17', 'book'],
  ['no idea', 'unrecognized'],
  ['', 'unrecognized'],
])('finds in “%s” the mistake %s', (typedText, expectedMistake) => {
  expect(findReferenceMistake(PASSAGE, typedText)).toBe(expectedMistake);
});
