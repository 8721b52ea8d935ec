import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import PageHeader from '../../components/layout/PageHeader';
import ExerciseCard from '../../components/recitation/ExerciseCard';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {addDays} from '../../logic/dates/localDates';
import {translate} from '../../logic/localization/translate';
import SceneBanner from '../PrayerPage/SceneBanner';

export default function MemorizedScreen({memoryVerse}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isDueTomorrow = memoryVerse.dueDate === addDays(localDate, 1);

  return (
    <>
      <PageHeader isModal title={memoryVerse.reference} />
      <ExerciseLayout
        actions={
          <Button
            label={translate('actions.done')}
            onPress={navigation.goBack}
          />
        }>
        <SceneBanner
          title={translate('learnPage.memorized.title')}
          caption={translate(
            isDueTomorrow
              ? 'learnPage.memorized.dueTomorrow'
              : 'learnPage.memorized.scheduled',
          )}
        />
        <ExerciseCard>
          <AppText variant="heroLong">{memoryVerse.text}</AppText>
        </ExerciseCard>
      </ExerciseLayout>
    </>
  );
}
