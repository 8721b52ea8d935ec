import {
  createLessons,
  getNextPosition,
  getPreviousPosition,
} from '../../../logic/memorization/lessons';
import {
  groupParagraphs,
  splitPhrases,
} from '../../../logic/memorization/splitPassage';
import {joinWords, splitWords} from '../../../logic/memorization/splitWords';

const TWO_VERSES = {
  text: 'Always rejoice. Pray without ceasing.',
  verseBoundaries: [
    {n: 16, offset: 0},
    {n: 17, offset: 16},
  ],
};

function createLongPassage(verseCount) {
  return {
    text: 'Amen. '.repeat(verseCount).trim(),
    verseBoundaries: Array.from({length: verseCount}, (_, index) => ({
      n: index + 1,
      offset: index * 'Amen. '.length,
    })),
  };
}

describe('createLessons', () => {
  it('makes one lesson of a single verse', () => {
    expect(
      createLessons({text: 'Jesus wept.', verseBoundaries: null}),
    ).toMatchObject([{text: 'Jesus wept.', firstStep: 1}]);
  });

  it('teaches a passage a verse at a time and then joins it', () => {
    expect(createLessons(TWO_VERSES)).toMatchObject([
      {text: 'Always rejoice.', firstStep: 1, firstWordIndex: 0},
      {text: 'Pray without ceasing.', firstStep: 1, firstWordIndex: 2},
      {text: TWO_VERSES.text, firstStep: 5, firstWordIndex: 0},
    ]);
  });

  it('joins a long passage after every eight verses', () => {
    const joinedRanges = createLessons(createLongPassage(17))
      .filter(lesson => lesson.firstStep === 5)
      .map(lesson => [lesson.startNumber, lesson.endNumber]);

    expect(joinedRanges).toEqual([
      [1, 8],
      [9, 16],
      [1, 17],
    ]);
  });

  it('teaches a long text without verse numbers by sentences', () => {
    const sentence = `${'word '.repeat(29)}end.`;

    const lessons = createLessons({
      text: `${sentence} ${sentence}`,
      verseBoundaries: null,
    });

    expect(lessons[1]).toMatchObject({unit: 'part', text: sentence});
  });
});

describe('positions', () => {
  const lessons = createLessons(TWO_VERSES);

  it.each([
    [
      {lessonIndex: 0, step: 1},
      {lessonIndex: 0, step: 2},
    ],
    [
      {lessonIndex: 0, step: 5},
      {lessonIndex: 1, step: 1},
    ],
    [
      {lessonIndex: 1, step: 5},
      {lessonIndex: 2, step: 5},
    ],
    [{lessonIndex: 2, step: 5}, null],
  ])('follows %j with %j', (position, expectedPosition) => {
    expect(getNextPosition(lessons, position)).toEqual(expectedPosition);
  });

  it.each([
    [{lessonIndex: 0, step: 1}, null],
    [
      {lessonIndex: 0, step: 3},
      {lessonIndex: 0, step: 2},
    ],
    [
      {lessonIndex: 2, step: 5},
      {lessonIndex: 1, step: 5},
    ],
  ])('precedes %j with %j', (position, expectedPosition) => {
    expect(getPreviousPosition(lessons, position)).toEqual(expectedPosition);
  });
});

it('splits phrases at punctuation, keeping short ones with their neighbor', () => {
  expect(
    splitPhrases('Behold, I stand at the door, and I knock, friend.'),
  ).toEqual(['Behold, I stand at the door,', 'and I knock, friend.']);
});

it('ends a paragraph of a long passage with a sentence', () => {
  const sentence = `${'word '.repeat(59)}end.`;

  const paragraphs = groupParagraphs(splitWords(`${sentence} ${sentence}`));

  expect(paragraphs.map(joinWords)).toEqual([sentence, sentence]);
});
