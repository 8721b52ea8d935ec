import {useStreak} from '../../data/stores/streakHooks';
import {translate} from '../../logic/localization/translate';
import {isJournalMilestone} from '../../logic/streaks/journalMilestones';

/** Returns `{title, message}` on the day that a milestone is reached, else null. */
export function useMilestone(today) {
  const streak = useStreak('journal');

  if (streak?.lastDate !== today || !isJournalMilestone(streak.current)) {
    return null;
  }
  return {
    title: translate('journalPage.milestoneTitle', {count: streak.current}),
    message: translate(`journalPage.milestones.${streak.current}`),
  };
}
