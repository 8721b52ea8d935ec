/**
 * Returns the optimal string alignment distance: an insertion, a deletion, a
 * substitution and a transposition of adjacent characters each cost 1.
 */
export function calculateEditDistance(source, target) {
  const rows = [Array.from({length: target.length + 1}, (_, index) => index)];
  for (let row = 1; row <= source.length; row += 1) {
    rows.push([row]);
    for (let column = 1; column <= target.length; column += 1) {
      const substitutionCost = source[row - 1] === target[column - 1] ? 0 : 1;
      const isTransposition =
        row > 1 &&
        column > 1 &&
        source[row - 1] === target[column - 2] &&
        source[row - 2] === target[column - 1];
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + substitutionCost,
        isTransposition ? rows[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return rows[source.length][target.length];
}
