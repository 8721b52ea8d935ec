import {getFirstLetters} from '../../../logic/memorization/getFirstLetters';
import {joinWords, splitWords} from '../../../logic/memorization/splitWords';

it.each([
  ['faith—and', ['faith', 'and']],
  ['faith – and', ['faith', 'and']],
  ['faith--and', ['faith', 'and']],
  ['faith...and', ['faith', 'and']],
  ['self-control', ['self-control']],
  ['the Lord’s day', ['the', 'Lord’s', 'day']],
  ['Jesus’ feet', ['Jesus', 'feet']],
  ['144,000 sealed', ['144,000', 'sealed']],
  ['… 🙏', []],
])('splits %s into %j', (text, expectedWords) => {
  expect(splitWords(text).map(word => word.text)).toEqual(expectedWords);
});

it('attaches opening quotes to the word that follows them', () => {
  expect(splitWords('said, “‘Come')).toMatchObject([
    {prefix: '', text: 'said', suffix: ', '},
    {prefix: '“‘', text: 'Come', suffix: ''},
  ]);
});

it('restores the text when the words are joined', () => {
  const text = '“He said, ‘Peace—be still!’” (And it was "calm.")';

  expect(joinWords(splitWords(text))).toBe(text);
});

it('reduces a text to its first letters and punctuation', () => {
  expect(getFirstLetters('“For the Lord’s sake—wait.”')).toBe('“F t L s—w.”');
});
