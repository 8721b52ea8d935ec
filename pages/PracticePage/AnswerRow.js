import ListRow from '../../components/cards/ListRow';
import {useLocalDate} from '../../data/stores/clockStore';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {describeDueDate} from '../../logic/memorization/describeDueDate';

export default function AnswerRow({answer}) {
  const memoryVerse = useMemoryVerse(answer.verseId);
  const localDate = useLocalDate();

  return (
    memoryVerse && (
      <ListRow
        icon={answer.isCorrect ? 'check' : 'replay'}
        label={memoryVerse.reference}
        value={translate(
          answer.isCorrect ? 'practicePage.gotIt' : 'practicePage.missed',
        )}
        description={
          memoryVerse.dueDate &&
          translate('practicePage.summary.nextReview', {
            dueDate: describeDueDate(memoryVerse.dueDate, localDate),
          })
        }
      />
    )
  );
}
