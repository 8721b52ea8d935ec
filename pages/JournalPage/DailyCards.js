import {useRecord} from '../../data/stores/recordHooks';
import MilestoneCard from './MilestoneCard';
import OnThisDayCard from './OnThisDayCard';
import PromptCard from './PromptCard';

/** An empty journal has no PromptCard, since its empty state invites writing. */
export default function DailyCards({today, hasEntries, onWrite}) {
  const todayEntry = useRecord('journalEntry', today);

  return (
    <>
      {hasEntries && todayEntry === null && (
        <PromptCard today={today} onWrite={onWrite} />
      )}
      {todayEntry && <MilestoneCard today={today} />}
      <OnThisDayCard today={today} />
    </>
  );
}
