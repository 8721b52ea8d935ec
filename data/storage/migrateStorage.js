const FORMAT_VERSION_KEY = 'meta:formatVersion';

// The function at index n takes the storage from format n + 1 to format n + 2.
// It runs again if the app is killed before it ends, so it must be idempotent.
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
  name = 'NewerFormatError';

  constructor(formatVersion) {
    super(`formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`);
  }
}

/** Rejects with NewerFormatError, and writes nothing, if a later release wrote the data. */
export async function migrateStorage(storage) {
  const storedValue = await storage.getItem(FORMAT_VERSION_KEY);
  const storedVersion = Number(storedValue ?? 1);
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
  if (storedValue === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(storedVersion));
  }

  for (let version = storedVersion; version < FORMAT_VERSION; version++) {
    await MIGRATIONS[version - 1](storage);
    await storage.setItem(FORMAT_VERSION_KEY, String(version + 1));
  }
}
