import ActionCard from '../../components/cards/ActionCard';
import IconTile from '../../components/text/IconTile';
import {useDueVerses, useLearnStep} from '../../data/stores/reviewHooks';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {getVerseId} from '../../logic/verses/memoryVerses';
import {useStartLearning} from '../VerseDetailPage/useStartLearning';

/** Offers to teach Today's verse. Due reviews take its place. */
export default function LearnCard({passage}) {
  const verseId = getVerseId(passage);
  const memoryVerse = useMemoryVerse(verseId);
  const step = useLearnStep(verseId);
  const dueVerses = useDueVerses();
  const startLearning = useStartLearning(passage, 'daily');

  if (dueVerses?.length !== 0 || memoryVerse?.status === 'memorized') {
    return null;
  }
  return (
    <ActionCard
      leading={<IconTile name="psychology" size={46} />}
      title={translate('todayPage.learnTitle')}
      subtitle={
        step
          ? translate('todayPage.learnStep', {step})
          : translate('todayPage.learnSubtitle')
      }
      action={{label: translate('verseActions.learn'), onPress: startLearning}}
    />
  );
}
