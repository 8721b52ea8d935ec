/** Length limits count code points, so an emoji is not counted as two. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
