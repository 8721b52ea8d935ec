import fc from 'fast-check';

import {createJsonFile} from '../../factories/createFile';

const SYNTAX_BYTES = Array.from(Buffer.from('",;:\t\n-.#<>{}[]()\\ 019'));
const AWKWARD_VALUES = [
  undefined,
  '\ud83d',
  'word '.repeat(30000),
  '0001-01-01T00:00',
  '__proto__',
];

export function createTruncationArbitrary({fileName, bytes}) {
  return fc
    .nat(bytes.length - 1)
    .map(length => ({fileName, bytes: bytes.slice(0, length)}));
}

export function createByteMutationArbitrary({fileName, bytes}) {
  const mutation = fc.tuple(
    fc.nat(bytes.length - 1),
    fc.oneof(fc.nat(255), fc.constantFrom(...SYNTAX_BYTES)),
  );
  return fc.array(mutation, {minLength: 1, maxLength: 4}).map(mutations => {
    const bytesByIndex = new Map(mutations);
    return {
      fileName,
      bytes: bytes.map((byte, index) => bytesByIndex.get(index) ?? byte),
    };
  });
}

/** Replaces or removes one value, at any depth, and keeps the JSON well-formed. */
export function createValueMutationArbitrary(jsonText) {
  let valueCount = 0;
  JSON.parse(jsonText, () => (valueCount += 1));
  const replacement = fc.oneof(
    fc.jsonValue({maxDepth: 1}),
    fc.constantFrom(...AWKWARD_VALUES),
  );
  // The last value that a reviver visits is the root, which stays.
  return fc
    .tuple(fc.nat(valueCount - 2), replacement)
    .map(([targetIndex, newValue]) => {
      let index = 0;
      const json = JSON.parse(jsonText, (_, value) =>
        index++ === targetIndex ? newValue : value,
      );
      return createJsonFile('export.json', json);
    });
}
