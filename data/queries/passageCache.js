import {formatReference} from '../../logic/bible/formatReference';
import {countDaysBetween, getLocalDate} from '../../logic/dates/localDates';

function getKeyPrefix(translation) {
  return `passage:${translation.id}:`;
}

function getCacheKey(translation, verseRange) {
  return getKeyPrefix(translation) + formatReference(verseRange);
}

function isFresh({fetchedAt}, translation) {
  const ageDays = countDaysBetween(
    getLocalDate(fetchedAt),
    getLocalDate(Date.now()),
  );
  return ageDays < translation.cacheLifetimeDays;
}

async function readFreshVerses(cache, translation, key) {
  try {
    const entry = JSON.parse(await cache.getItem(key));
    return entry && isFresh(entry, translation) ? entry.verses : null;
  } catch {
    // An unreadable entry is a cache miss, and the next request replaces it.
    return null;
  }
}

/** Resolves to the verses, or to null if the entry is absent, expired or unreadable. */
export function readCachedVerses(cache, translation, verseRange) {
  return readFreshVerses(
    cache,
    translation,
    getCacheKey(translation, verseRange),
  );
}

export async function writeCachedVerses(
  cache,
  translation,
  verseRange,
  verses,
) {
  const key = getCacheKey(translation, verseRange);
  const entry = {verses, fetchedAt: new Date().toISOString()};
  try {
    await cache.setItem(key, JSON.stringify(entry));
  } catch (error) {
    // A full disk must not hide a passage that has already loaded.
    console.warn(`cache write failed for key ${key}: ${error.message}`);
  }
}
