import {ImportError} from './ImportError';

const DOCUMENT_EXTENSION = /\.(xlsx?|numbers|ods|docx?|pages|odt|rtf|pdf)$/i;
const ANKI_PACKAGE_EXTENSION = /\.(apkg|colpkg)$/i;

/** Rejects the file types that their own app can save again in a readable one. */
export function validateFileName(fileName) {
  if (DOCUMENT_EXTENSION.test(fileName)) {
    throw new ImportError('document', `fileName ${fileName} is not plain text`);
  }
  if (ANKI_PACKAGE_EXTENSION.test(fileName)) {
    throw new ImportError(
      'ankiPackage',
      `fileName ${fileName} is an Anki package`,
    );
  }
}
