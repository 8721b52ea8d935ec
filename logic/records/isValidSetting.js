import * as v from 'valibot';

import {identifier, ordinal} from './fieldSchemas';

const THEME_COUNT = 12;
const themeId = v.pipe(ordinal, v.maxValue(THEME_COUNT));

const VALUE_SCHEMAS = new Map([
  ['appearance', v.picklist(['light', 'dark', 'system'])],
  ['appTheme', themeId],
  ['hasOfferedWeeklySchedule', v.boolean()],
  ['journalPromptsEnabled', v.boolean()],
  ['personOrder', v.array(identifier)],
  ['pinnedVerseId', identifier],
  ['practiceInputMode', v.picklist(['firstLetters', 'wholeWords', 'aloud'])],
  ['practiceWidgetEnabled', v.boolean()],
  ['tabThemes', v.record(identifier, v.nullish(themeId))],
  ['translation', identifier],
  ['widgetPinnedVerseId', identifier],
]);

/** null selects the default. A setting of a later release may have any value. */
export function isValidSetting({id, value}) {
  return value === null || v.is(VALUE_SCHEMAS.get(id) ?? v.unknown(), value);
}
