export class KilledError extends Error {}

/** Simulates the end of an app process: after it, no write takes effect. */
export function createKillSwitch() {
  let remainingWriteCount = Infinity;

  function countWrite() {
    if (remainingWriteCount === 0) {
      throw new KilledError('remainingWriteCount is 0');
    }
    remainingWriteCount--;
  }

  function guardWrite(write) {
    return async (...parameters) => {
      countWrite();
      await write(...parameters);
    };
  }

  return {
    countWrite,
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    guardStorage: storage => ({
      ...storage,
      setItem: guardWrite(storage.setItem),
      setMany: guardWrite(storage.setMany),
      removeItem: guardWrite(storage.removeItem),
      removeMany: guardWrite(storage.removeMany),
    }),
  };
}
