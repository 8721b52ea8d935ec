import {createSeededRandom} from './createSeededRandom';

/** Returns a Fisher–Yates permutation of `items` that `seed` determines. */
export function shuffleItems(items, seed) {
  const getRandomNumber = createSeededRandom(seed);
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    const item = shuffledItems[index];
    shuffledItems[index] = shuffledItems[swapIndex];
    shuffledItems[swapIndex] = item;
  }
  return shuffledItems;
}
