import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePracticeStats} from '../../data/stores/reviewHooks';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {describeDueDate} from '../../logic/memorization/describeDueDate';
import {listMissedWords} from '../../logic/memorization/practiceStats';
import MissedWords from './MissedWords';

/** A verse's next review, counts and missed words. It is null before any progress. */
export default function VerseProgressCard({verseId}) {
  const memoryVerse = useMemoryVerse(verseId);
  const stats = usePracticeStats(verseId);
  const localDate = useLocalDate();

  if (!memoryVerse || !stats) {
    return null;
  }
  const isMemorized = memoryVerse.status === 'memorized';
  const hasCounts = isMemorized || stats.correctCount + stats.missedCount > 0;
  const missedWords = listMissedWords(memoryVerse.text, stats.missedWordCounts);
  if (!hasCounts && missedWords.length === 0) {
    return null;
  }

  return (
    <ListGroup title={translate('verseProgress.title')}>
      {isMemorized && (
        <ListRow
          icon="event"
          label={translate('verseProgress.nextReview')}
          value={describeDueDate(memoryVerse.dueDate, localDate)}
        />
      )}
      {hasCounts && (
        <ListRow
          icon="check"
          label={translate('practicePage.gotIt')}
          value={translate('verseProgress.times', {count: stats.correctCount})}
        />
      )}
      {hasCounts && (
        <ListRow
          icon="replay"
          label={translate('practicePage.missed')}
          value={translate('verseProgress.times', {count: stats.missedCount})}
        />
      )}
      {missedWords.length > 0 && <MissedWords missedWords={missedWords} />}
    </ListGroup>
  );
}
