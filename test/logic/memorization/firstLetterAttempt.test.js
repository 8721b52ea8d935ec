import {
  EMPTY_ATTEMPT,
  applyHint,
  applyInsertedText,
  gradeAttempt,
} from '../../../logic/memorization/firstLetterAttempt';
import {splitWords} from '../../../logic/memorization/splitWords';

function typeInsertions(text, insertions) {
  return insertions.reduce(
    (attempt, insertedText) =>
      applyInsertedText(attempt, splitWords(text), insertedText),
    EMPTY_ATTEMPT,
  );
}

it.each([
  ['the letter after an opening quote', '“For', 'f'],
  ['the letter after a bracket', '(for', 'f'],
  ['a capital', 'for', 'F'],
  ['a letter without its accent', 'Él', 'e'],
  ['the adjacent key in the row', 'day', 's'],
  ['the adjacent key in the row above', 'day', 'e'],
  ['the adjacent key in the row below', 'day', 'x'],
  ['the first digit of a numeral', '40', '4'],
  ['the first letter of a numeral’s name', '40', 'f'],
  ['a swiped or dictated word', 'loved', ' loved '],
])('accepts %s', (_, text, insertedText) => {
  expect(typeInsertions(text, [insertedText])).toMatchObject({
    position: 1,
    missedPositions: [],
  });
});

it('reveals the word and counts one mistake for a wrong key', () => {
  expect(typeInsertions('day by day', ['g', 'b'])).toMatchObject({
    position: 2,
    missedPositions: [0],
  });
});

it('counts one mistake when a word is left out and typing goes on', () => {
  expect(typeInsertions('God so loved the world', [...'gltw'])).toMatchObject({
    position: 5,
    missedPositions: [1],
  });
});

it.each([' ', '.', '’', '\n', '🙏'])('ignores the key %j', key => {
  expect(typeInsertions('day', [key])).toBe(EMPTY_ATTEMPT);
});

it('applies each of several keys that arrive in one event', () => {
  expect(typeInsertions('For God so loved', ['fgs'])).toMatchObject({
    position: 3,
    missedPositions: [],
  });
});

it('ignores keys after the last word', () => {
  expect(typeInsertions('Amen', ['a', 'p'])).toMatchObject({
    position: 1,
    missedPositions: [],
  });
});

it.each([
  ['Lord’s day is', 'ldi'],
  ['faith—and this', 'fat'],
  ['self-control. Against such', 'sas'],
  ['self-control. Against such', 'scas'],
  ['self-control comes late', 'scl'],
  ['self-control comes late', 'sccl'],
])('completes “%s” with the keys %s', (text, keys) => {
  expect(typeInsertions(text, [...keys])).toMatchObject({
    position: 3,
    missedPositions: [],
  });
});

it('counts a hinted word as missed', () => {
  expect(applyHint(EMPTY_ATTEMPT, splitWords('Jesus wept'))).toMatchObject({
    position: 1,
    missedPositions: [0],
  });
});

it('grades an attempt by the share of correct keys', () => {
  const attempt = typeInsertions('Jesus wept', ['j', 'p']);

  expect(gradeAttempt(attempt, splitWords('Jesus wept')).accuracy).toBe(0.5);
});
