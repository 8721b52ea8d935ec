import {addDays} from '../../../logic/dates/localDates';
import {getJournalPrompt} from '../../../logic/journal/getJournalPrompt';

it('repeats no prompt within 70 days', () => {
  const prompts = Array.from({length: 70}, (_, dayCount) =>
    getJournalPrompt(addDays('2026-12-01', dayCount)),
  );

  expect(new Set(prompts).size).toBe(70);
});
