import {translate} from '../localization/translate';
import {ImportError} from './ImportError';

/** Returns the user's `{title, message}` for a failure to read an import. */
export function describeImportError(error) {
  const {code, details} =
    error instanceof ImportError ? error : {code: 'unreadable'};
  return {
    title: translate(`importErrors.${code}.title`),
    message: translate('importSteps.nothingChanged', {
      cause: translate(`importErrors.${code}.message`, details),
    }),
  };
}
