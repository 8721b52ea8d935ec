import {layOutVerseText} from '../../../logic/widgets/widgetLayout';

const SMALL = {width: 150, height: 160};
const MEDIUM = {width: 340, height: 160};
const LONG_TEXT = 'Praise him, all his angels! '.repeat(7).trim();

it('sets a short verse at the largest size', () => {
  expect(layOutVerseText('Jesus wept.', MEDIUM).fittedText.fontSize).toBe(22);
});

it('shrinks a long verse to show all of it', () => {
  expect(layOutVerseText(LONG_TEXT, MEDIUM).fittedText).toMatchObject({
    fontSize: 13,
    text: LONG_TEXT,
  });
});

it('ends at a whole word instead of shrinking below 11 dp', () => {
  expect(layOutVerseText(LONG_TEXT, SMALL).fittedText).toMatchObject({
    fontSize: 11,
    text: expect.stringMatching(/ (Praise|him|all|his|angels!)…$/),
  });
});
