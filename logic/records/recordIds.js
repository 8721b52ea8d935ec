/* global crypto */
import uuid from 'react-native-uuid';

const UUID_BYTE_COUNT = 16;

// Stored ids are derived from this value, so it must never change.
const ID_NAMESPACE = '3f6c1f0e-8a52-4b7d-9c41-5e2d7a90b6c3';

export function createRandomId() {
  // Without `random`, the library draws its bytes from Math.random.
  const random = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
  return uuid.v4({random});
}

/** Returns the same UUID for the same `name` on every device. */
export function createDeterministicId(name) {
  return uuid.v5(name, ID_NAMESPACE);
}
