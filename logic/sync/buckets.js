const BUCKET_COUNT = 16;
const HASH_MULTIPLIER = 257;
const HASH_MODULUS = 1000003;

/** Returns the index of the cloud file that holds the record with `recordKey`. */
export function getBucket(recordKey) {
  let hash = 0;
  for (let index = 0; index < recordKey.length; index++) {
    hash =
      (hash * HASH_MULTIPLIER + recordKey.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % BUCKET_COUNT;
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
