import * as v from 'valibot';

import {createOptionalText, createRequiredText} from '../forms/textSchemas';
import {translate} from '../localization/translate';
import {TEXT_LIMITS} from '../records/textLimits';

const personName = createRequiredText(
  TEXT_LIMITS.personName,
  'prayer.formErrors.personName',
);

export const REQUEST_FORM_SCHEMA = v.looseObject({
  personName,
  text: createRequiredText(
    TEXT_LIMITS.requestText,
    'prayer.formErrors.requestText',
  ),
  notes: createOptionalText(TEXT_LIMITS.requestNotes),
});

export const PERSON_FORM_SCHEMA = v.pipe(
  v.looseObject({
    name: personName,
    requestText: createOptionalText(TEXT_LIMITS.requestText),
  }),
  v.forward(
    v.check(
      ({scheduleKind, weekdays}) =>
        scheduleKind !== 'weekly' || weekdays.length > 0,
      () => translate('prayer.formErrors.weekdays'),
    ),
    ['weekdays'],
  ),
);

export const ANSWER_FORM_SCHEMA = v.looseObject({
  answerText: createOptionalText(TEXT_LIMITS.answerText),
});

export const BLESSING_FORM_SCHEMA = v.looseObject({
  text: createRequiredText(
    TEXT_LIMITS.blessingText,
    'prayer.formErrors.blessingText',
  ),
});
