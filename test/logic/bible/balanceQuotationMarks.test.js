import {balanceQuotationMarks} from '../../../logic/bible/balanceQuotationMarks';

it.each([
  ['Jesus wept.', 'Jesus wept.'],
  ['Again I will say, “Rejoice!”', 'Again I will say, “Rejoice!”'],
  ['“Therefore be merciful.', '“Therefore be merciful.”'],
  ['You shall be still.”', '“You shall be still.”'],
  ['I know,” says Yahweh, “peace.', '“I know,” says Yahweh, “peace.”'],
])('displays %s as %s', (text, expected) => {
  expect(balanceQuotationMarks(text)).toBe(expected);
});
