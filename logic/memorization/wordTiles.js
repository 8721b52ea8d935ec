import {shuffleItems} from '../random/shuffleItems';

const MAX_TILE_COUNT = 8;

/**
 * Returns the shuffled batch of words that holds the word at `position`.
 * Batches are of even size, and never come in the order of the text.
 */
export function getTiles(words, position, seed) {
  const batchCount = Math.ceil(words.length / MAX_TILE_COUNT);
  const getBatchIndex = index =>
    Math.floor((index * batchCount) / words.length);
  const batchIndex = getBatchIndex(position);
  const batch = words.filter(word => getBatchIndex(word.index) === batchIndex);
  const tiles = shuffleItems(batch, `${seed}:${batchIndex}`);
  const isInOrder = tiles.every((tile, index) => tile === batch[index]);
  return isInOrder ? tiles.reverse() : tiles;
}

/** Tiles are compared by text, so any of several identical tiles is accepted. */
export function isMatchingTile(expectedWord, tile) {
  return tile.normalizedText === expectedWord.normalizedText;
}
