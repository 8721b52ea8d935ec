const NUMBERS_BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve ' +
  'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function appendRemainder(text, remainder) {
  return remainder === 0 ? text : `${text} ${spellNumber(remainder)}`;
}

/** Spells an integer from 0 to 999,999: 144 is `one hundred forty four`. */
export function spellNumber(number) {
  if (number < 20) {
    return NUMBERS_BELOW_TWENTY[number];
  }
  if (number < 100) {
    return appendRemainder(TENS[Math.floor(number / 10) - 2], number % 10);
  }
  const [scale, name] = number < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  const multiplier = spellNumber(Math.floor(number / scale));
  return appendRemainder(`${multiplier} ${name}`, number % scale);
}
