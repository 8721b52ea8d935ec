import {
  createDeterministicId,
  createRandomId,
} from '../../../logic/records/recordIds';

it('creates a different random id each time', () => {
  expect(createRandomId()).not.toBe(createRandomId());
});

it('derives the version 5 UUID that stored records depend on', () => {
  expect(createDeterministicId('WEB:Psalm 23:1–3 🙏')).toBe(
    '42ef0d3e-d7ff-5786-907a-b5f95f019e07',
  );
});

it('derives an id from a name with an unpaired surrogate', () => {
  expect(createDeterministicId('a\ud83d')).toBe(
    createDeterministicId('a\ufffd'),
  );
});
