import {useNavigation} from '@react-navigation/native';

import PageHeader from '../../components/layout/PageHeader';
import ExerciseCard from '../../components/recitation/ExerciseCard';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import SceneBanner from '../../components/scenes/SceneBanner';
import {useLocalDate} from '../../data/stores/clockStore';
import {addDays} from '../../logic/dates/localDates';
import {translate} from '../../logic/localization/translate';
import HeroPassage from '../TodayPage/HeroPassage';

export default function MemorizedScreen({memoryVerse}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isDueTomorrow = memoryVerse.dueDate === addDays(localDate, 1);

  return (
    <>
      <PageHeader isModal title={memoryVerse.reference} />
      <ExerciseLayout
        buttonProps={{
          label: translate('actions.done'),
          onPress: navigation.goBack,
        }}>
        <SceneBanner
          title={translate('learnPage.memorized.title')}
          caption={translate(
            isDueTomorrow
              ? 'learnPage.memorized.dueTomorrow'
              : 'learnPage.memorized.scheduled',
          )}
        />
        <ExerciseCard>
          <HeroPassage passage={memoryVerse} buttonVariant="soft" />
        </ExerciseCard>
      </ExerciseLayout>
    </>
  );
}
