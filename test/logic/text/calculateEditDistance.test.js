import {calculateEditDistance} from '../../../logic/text/calculateEditDistance';

it.each([
  ['equal strings', 'grace', 'grace', 0],
  ['an insertion', 'grace', 'graces', 1],
  ['a deletion', 'grace', 'race', 1],
  ['a substitution', 'grace', 'trace', 1],
  ['a transposition', 'grace', 'garce', 1],
  ['an empty source', '', 'grace', 5],
  ['several edits', 'kitten', 'sitting', 3],
])('measures %s', (_, source, target, expectedDistance) => {
  expect(calculateEditDistance(source, target)).toBe(expectedDistance);
});
