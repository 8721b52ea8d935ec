import {useNavigation} from '@react-navigation/native';

import ActionCard from '../../components/cards/ActionCard';
import {useAction} from '../../components/popups/useAction';
import IconTile from '../../components/text/IconTile';
import {useStores} from '../../data/AppContext';
import {useDueVerses, useLearnStep} from '../../data/stores/reviewHooks';
import {saveMemoryVerse} from '../../data/stores/verseActions';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {createMemoryVerseId} from '../../logic/verses/memoryVerses';

/** Offers to teach Today's verse. Due reviews take its place. */
export default function LearnCard({passage}) {
  const navigation = useNavigation();
  const stores = useStores();
  const runAction = useAction();
  const verseId = passage.id ?? createMemoryVerseId(passage);
  const memoryVerse = useMemoryVerse(verseId);
  const step = useLearnStep(verseId);
  const dueVerses = useDueVerses();

  async function startLearning() {
    if (await runAction(() => saveMemoryVerse(stores, passage, 'daily'))) {
      navigation.navigate('Learn', {verseId});
    }
  }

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
      action={{label: translate('todayPage.learn'), onPress: startLearning}}
    />
  );
}
