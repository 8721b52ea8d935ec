import {shuffleItems} from '../../../logic/random/shuffleItems';

const ITEMS = Object.freeze([...'abcdefghij']);

it('returns a permutation of the items', () => {
  expect(shuffleItems(ITEMS, 1).sort()).toEqual(ITEMS);
});

it('returns the same order for the same seed', () => {
  expect(shuffleItems(ITEMS, 'seed')).toEqual(shuffleItems(ITEMS, 'seed'));
});

it('returns another order for the next seed', () => {
  expect(shuffleItems(ITEMS, 1)).not.toEqual(shuffleItems(ITEMS, 2));
});

it('reaches every permutation', () => {
  const orders = Array.from({length: 100}, (_, seed) =>
    shuffleItems(['a', 'b', 'c'], seed).join(''),
  );

  expect(new Set(orders).size).toBe(6);
});
