import fc from 'fast-check';

import {markDifferences} from '../../../logic/text/markDifferences';

it('marks the words that the other text lacks', () => {
  expect(
    markDifferences('Rain on the garden, at last', 'Rain on the garden'),
  ).toEqual([
    {text: 'Rain on the garden', isDifferent: false},
    {text: ', at last', isDifferent: true},
  ]);
});

it('marks nothing when the texts have little in common', () => {
  expect(markDifferences('Rain on the garden', 'Bread for the week')).toEqual([
    {text: 'Rain on the garden', isDifferent: false},
  ]);
});

it('returns segments that add up to the text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'é', ' ', '\n', '.', '’', '🙏'),
  });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, otherText) => {
      const segments = markDifferences(text, otherText);
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    {seed: 1, numRuns: 500},
  );
});
