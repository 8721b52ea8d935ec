import {createPassage} from '../../logic/bible/createPassage';
import {readCachedVerses, writeCachedVerses} from './passageCache';

async function requestVerses(
  bibleSource,
  {book, chapter, verseStart, verseEnd},
) {
  const {verses} = await bibleSource.getPassage(
    book,
    chapter,
    verseStart,
    verseEnd,
  );
  return verses;
}

async function fetchRemoteVerses({bibleSource, cache}, verseRange) {
  const {translation} = bibleSource;
  const cachedVerses = await readCachedVerses(cache, translation, verseRange);
  if (cachedVerses) {
    return cachedVerses;
  }
  const verses = await requestVerses(bibleSource, verseRange);
  await writeCachedVerses(cache, translation, verseRange, verses);
  return verses;
}

/** Resolves to a passage, or rejects with a BibleSourceError. Only remote text is cached. */
export async function fetchPassage({bibleSource, cache}, verseRange) {
  const {translation} = bibleSource;
  const verses = translation.isBuiltIn
    ? await requestVerses(bibleSource, verseRange)
    : await fetchRemoteVerses({bibleSource, cache}, verseRange);
  return createPassage(verseRange, translation.id, verses);
}
