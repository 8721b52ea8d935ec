import {createSnippet} from '../../../logic/search/createSnippet';

const FILLER = 'Morning came slowly over the hills. '.repeat(20);

it('starts at the beginning when the match is near it', () => {
  expect(createSnippet('We saw the harbor.', 'harbor')).toBe(
    'We saw the harbor.',
  );
});

it('starts at a whole word shortly before a distant match', () => {
  expect(createSnippet(`${FILLER}We saw the harbor.`, 'harbor')).toBe(
    '…came slowly over the hills. We saw the harbor.',
  );
});

it('prefers the line with the most words of the query', () => {
  const text = `The old road.\n${FILLER}\nThe old harbor.`;

  expect(createSnippet(text, 'old harbor')).toMatch(/The old harbor\.$/);
});

it('starts at the beginning when only the title matched', () => {
  expect(createSnippet(FILLER, 'harbor')).toMatch(/^Morning came/);
});
