import {validateReferences} from '../../../logic/topics/validateReferences';

it.each(['Hezekiah 4:12', 'John 3:99', 'John 30:1', 'Be not afraid'])(
  'drops the invalid suggestion %j',
  suggestion => {
    expect(validateReferences([suggestion, 'John 14:27'])).toEqual([
      'John 14:27',
    ]);
  },
);

it('lists two spellings of a reference once', () => {
  expect(validateReferences(['Phil 4:6-7', 'Philippians 4:6–7'])).toEqual([
    'Philippians 4:6–7',
  ]);
});

it('discards verse text that follows a reference', () => {
  expect(validateReferences(['John 14:27 Invented words'])).toEqual([
    'John 14:27',
  ]);
});
