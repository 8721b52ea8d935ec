import {
  calculateCardLayout,
  shrinkFontSize,
} from '../../../logic/share/cardLayout';

function calculateLayout(...textLengths) {
  const sections = textLengths.map(length => ({
    label: 'Label',
    text: 'a'.repeat(length),
  }));
  return calculateCardLayout({sections});
}

it('sets longer text smaller', () => {
  expect(calculateLayout(300).fontSize).toBeLessThan(
    calculateLayout(100).fontSize,
  );
});

it('gives long text more height by lowering the landscape', () => {
  expect(calculateLayout(900).maxTextHeight).toBeGreaterThan(
    calculateLayout(100).maxTextHeight,
  );
});

it('keeps the longest answered prayer at 24 pixels or more', () => {
  expect(calculateLayout(500, 1000).fontSize).toBeGreaterThanOrEqual(24);
});

it.each([
  [4, 20],
  [1.001, 39],
])(
  'shrinks size 40 at an overflow ratio of %d to %i',
  (overflowRatio, expected) => {
    expect(shrinkFontSize(40, overflowRatio)).toBe(expected);
  },
);
