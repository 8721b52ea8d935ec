import {truncateAtWord} from '../../../logic/text/truncateAtWord';

it.each([
  [29, 'Be still, and know that I am.'],
  [20, 'Be still, and know…'],
  [12, 'Be still…'],
])('shortens to a maxLength of %i as %j', (maxLength, expected) => {
  expect(truncateAtWord('Be still, and know that I am.', maxLength)).toBe(
    expected,
  );
});
