import {v4, v5} from 'uuid';

// Stored ids are derived from this value, so it must never change.
const ID_NAMESPACE = '3f6c1f0e-8a52-4b7d-9c41-5e2d7a90b6c3';

// uuid throws on an unpaired surrogate, which an imported file can contain.
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

export function createRandomId() {
  return v4();
}

/** Returns the same UUID for the same `name` on every device. */
export function createDeterministicId(name) {
  return v5(name.replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd'), ID_NAMESPACE);
}
