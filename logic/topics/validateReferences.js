import {formatReference} from '../bible/formatReference';
import {parseReferences} from '../bible/parseReferences';

const MAX_REFERENCE_COUNT = 20;

/** Returns the references in `texts` that exist, formatted and without repeats. */
export function validateReferences(texts) {
  const references = texts
    .flatMap(text => parseReferences(text).references)
    .map(formatReference);
  return [...new Set(references)].slice(0, MAX_REFERENCE_COUNT);
}
