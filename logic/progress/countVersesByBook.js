import {BOOKS} from '../bible/books';

/** Returns `[{bookName, verseCount}]`, highest count first and ties in Bible order. */
export function countVersesByBook(memoryVerses) {
  const verseCounts = new Map();
  for (const {book} of memoryVerses) {
    verseCounts.set(book, (verseCounts.get(book) ?? 0) + 1);
  }
  return BOOKS.filter(({id}) => verseCounts.has(id))
    .map(({id, name}) => ({bookName: name, verseCount: verseCounts.get(id)}))
    .sort((first, second) => second.verseCount - first.verseCount);
}
