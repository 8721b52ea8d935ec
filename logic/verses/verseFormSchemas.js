import * as v from 'valibot';

import {describeReferenceError} from '../bible/describeReferenceError';
import {formatReference} from '../bible/formatReference';
import {parseReferences} from '../bible/parseReferences';
import {createOptionalText, createRequiredText} from '../forms/textSchemas';
import {cleanText} from '../importers/textLines';
import {translate} from '../localization/translate';
import {TEXT_LIMITS} from '../records/textLimits';

function findReferenceMessage(text) {
  const {references, errors} = parseReferences(text);
  if (errors.length > 0) {
    return describeReferenceError(errors[0]);
  }
  if (references.length === 0) {
    return translate('ownTextPage.referenceRequired');
  }
  return references.length > 1
    ? translate('ownTextPage.referenceNotSingle')
    : null;
}

function createOwnPassage({reference, translation, text}) {
  const [verseRange] = parseReferences(reference).references;
  return {
    ...verseRange,
    reference: formatReference(verseRange),
    translation,
    text: cleanText(text),
    isOwnText: true,
  };
}

/** Its output is a passage in the user's own wording. */
export const OWN_TEXT_FORM_SCHEMA = v.pipe(
  v.object({
    reference: v.pipe(
      v.string(),
      v.check(
        text => findReferenceMessage(text) === null,
        ({input}) => findReferenceMessage(input),
      ),
    ),
    translation: createRequiredText(
      TEXT_LIMITS.translationLabel,
      'ownTextPage.translationRequired',
    ),
    text: v.pipe(
      createOptionalText(TEXT_LIMITS.verseText),
      v.regex(/\p{L}/u, () => translate('ownTextPage.textRequired')),
    ),
  }),
  v.transform(createOwnPassage),
);

export const COLLECTION_FORM_SCHEMA = v.object({
  name: createRequiredText(
    TEXT_LIMITS.collectionName,
    'collectionEditorPage.nameRequired',
  ),
});
