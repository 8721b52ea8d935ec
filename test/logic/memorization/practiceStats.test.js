import {gradeRecitation} from '../../../logic/memorization/gradeRecitation';
import {
  addAnswer,
  addMissedWords,
  listMissedWords,
  sumPracticeStats,
} from '../../../logic/memorization/practiceStats';

const TEXT = 'Pray without ceasing.';

function createStats(fields) {
  return {correctCount: 0, missedCount: 0, missedWordCounts: {}, ...fields};
}

it('sums the stats of every installation', () => {
  const records = [
    createStats({correctCount: 2, missedWordCounts: {1: 1}}),
    createStats({correctCount: 1, missedCount: 4, missedWordCounts: {1: 2}}),
  ];

  expect(sumPracticeStats(records)).toEqual({
    correctCount: 3,
    missedCount: 4,
    missedWordCounts: {1: 3},
  });
});

it.each([
  [true, {correctCount: 1, missedCount: 0}],
  [false, {correctCount: 0, missedCount: 1}],
])('counts an answer with isCorrect %s', (isCorrect, expectedCounts) => {
  expect(addAnswer(createStats(), {isCorrect, grade: null})).toMatchObject(
    expectedCounts,
  );
});

it('counts the words missed in an answer', () => {
  const grade = gradeRecitation(TEXT, 'Pray without stopping');

  const stats = addAnswer(createStats(), {isCorrect: true, grade});

  expect(stats.missedWordCounts).toEqual({2: 1});
});

it('takes one miss off every word after a flawless answer', () => {
  const stats = addAnswer(createStats({missedWordCounts: {0: 1, 2: 3}}), {
    isCorrect: true,
    grade: gradeRecitation(TEXT, TEXT),
  });

  expect(stats.missedWordCounts).toEqual({2: 2});
});

it('indexes the mistakes of a later verse within the whole passage', () => {
  const grade = gradeRecitation(TEXT, 'Pray without');

  expect(addMissedWords(createStats(), grade, 10).missedWordCounts).toEqual({
    12: 1,
  });
});

it('tracks at most 40 words of a long passage', () => {
  const grade = gradeRecitation(TEXT.repeat(100), '');

  const {missedWordCounts} = addMissedWords(createStats(), grade, 0);

  expect(Object.keys(missedWordCounts)).toHaveLength(40);
});

it('lists the most often missed word first', () => {
  expect(listMissedWords(TEXT, {0: 1, 2: 3})).toEqual([
    {index: 2, text: 'ceasing', missCount: 3},
    {index: 0, text: 'Pray', missCount: 1},
  ]);
});
