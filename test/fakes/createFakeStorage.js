const MAX_SQLITE_VARIABLE_COUNT = 999;

function assertBatchSize(keys) {
  if (keys.length > MAX_SQLITE_VARIABLE_COUNT) {
    throw new Error(`too many SQL variables: ${keys.length}`);
  }
}

/**
 * One in-memory AsyncStorage instance with Android's batch limit. To make a
 * call fail, use `jest.spyOn(storage, 'setMany').mockRejectedValueOnce(error)`.
 */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  return {
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async getMany(keys) {
      assertBatchSize(keys);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(valuesByKey) {
      const keys = Object.keys(valuesByKey);
      assertBatchSize(keys);
      keys.forEach(key => values.set(key, valuesByKey[key]));
    },
    async removeMany(keys) {
      assertBatchSize(keys);
      keys.forEach(key => values.delete(key));
    },
    async getAllKeys() {
      return Array.from(values.keys());
    },
    async clear() {
      values.clear();
    },

    /** Not part of AsyncStorage: returns everything stored, as `{[key]: value}`. */
    getSnapshot() {
      return Object.fromEntries(values);
    },
  };
}
