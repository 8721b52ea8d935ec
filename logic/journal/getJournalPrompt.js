import {getEpochDay} from '../dates/localDates';
import {translate} from '../localization/translate';

/** Every prompt is used once before any repeats, in the same order on each device. */
export function getJournalPrompt(localDate) {
  const prompts = translate('journalPrompts');
  return prompts[getEpochDay(localDate) % prompts.length];
}
