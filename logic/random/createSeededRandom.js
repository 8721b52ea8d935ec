// FNV-1a.
function hashSeed(seed) {
  let hash = 0x811c9dc5;
  for (const character of String(seed)) {
    hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  }
  return hash;
}

/**
 * Returns a Mulberry32 generator of numbers in [0, 1). `seed` is a number or a
 * string, and equal seeds give equal sequences on every device.
 */
export function createSeededRandom(seed) {
  let state = hashSeed(seed);
  return function getRandomNumber() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}
