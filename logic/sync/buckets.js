import {getOriginalKey} from '../records/conflictCopies';

const BUCKET_COUNT = 16;
const HASH_MULTIPLIER = 257;
const HASH_MODULUS = 1000003;

function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/**
 * A conflict copy shares the bucket of its record, so the upload that replaces
 * a losing version also carries its copy.
 */
function getBucket(recordKey) {
  return hashText(getOriginalKey(recordKey)) % BUCKET_COUNT;
}

/** Returns a Map from each bucket that is not empty to its keys. */
export function groupKeysByBucket(recordKeys) {
  const keysByBucket = new Map();
  for (const recordKey of recordKeys) {
    const bucket = getBucket(recordKey);
    if (!keysByBucket.has(bucket)) {
      keysByBucket.set(bucket, []);
    }
    keysByBucket.get(bucket).push(recordKey);
  }
  return keysByBucket;
}
