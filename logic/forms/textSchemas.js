import * as v from 'valibot';

import {translate} from '../localization/translate';
import {countCodePoints} from '../text/countCodePoints';

export function createOptionalText(limit) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => countCodePoints(text) <= limit,
      ({input}) =>
        translate('forms.tooLong', {count: countCodePoints(input) - limit}),
    ),
  );
}

export function createRequiredText(limit, requiredMessageKey) {
  return v.pipe(
    createOptionalText(limit),
    v.nonEmpty(() => translate(requiredMessageKey)),
  );
}
