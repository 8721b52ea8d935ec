import {formatReference} from '../../logic/bible/formatReference';
import {countDaysBetween, getLocalDate} from '../../logic/dates/localDates';
import {listKeysWithPrefix, readEntries, removeKeys} from '../storage/batches';

function getKeyPrefix(translation) {
  return `passage:${translation.id}:`;
}

function getCacheKey(translation, verseRange) {
  return getKeyPrefix(translation) + formatReference(verseRange);
}

function parseFreshVerses(value, {cacheLifetimeDays}) {
  try {
    const {verses, fetchedAt} = JSON.parse(value);
    const ageDays = countDaysBetween(
      getLocalDate(fetchedAt),
      getLocalDate(Date.now()),
    );
    return ageDays < cacheLifetimeDays ? verses : null;
  } catch {
    return null;
  }
}

// The cache is an optimization, so its failure must not fail a passage request.
function logCacheFailure(key, error) {
  console.warn(`Passage cache failed for key ${key}: ${error.message}`);
}

/** Resolves to the verses, or to null if the entry is absent, expired or unreadable. */
export async function readCachedVerses(cache, translation, verseRange) {
  const key = getCacheKey(translation, verseRange);
  const value = await cache
    .getItem(key)
    .catch(error => logCacheFailure(key, error));
  return value ? parseFreshVerses(value, translation) : null;
}

export async function writeCachedVerses(
  cache,
  translation,
  verseRange,
  verses,
) {
  const key = getCacheKey(translation, verseRange);
  const value = JSON.stringify({verses, fetchedAt: new Date().toISOString()});
  await cache.setItem(key, value).catch(error => logCacheFailure(key, error));
}

export async function removeExpiredPassages(cache, translation) {
  const keyPrefix = getKeyPrefix(translation);
  try {
    const keys = await listKeysWithPrefix(cache, keyPrefix);
    const expiredKeys = (await readEntries(cache, keys))
      .filter(([, value]) => !parseFreshVerses(value, translation))
      .map(([key]) => key);
    await removeKeys(cache, expiredKeys);
  } catch (error) {
    logCacheFailure(`${keyPrefix}*`, error);
  }
}
