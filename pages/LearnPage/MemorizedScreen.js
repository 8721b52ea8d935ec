import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {useLocalDate} from '../../data/stores/clockStore';
import {addDays} from '../../logic/dates/localDates';
import {translate} from '../../logic/localization/translate';

export default function MemorizedScreen({memoryVerse}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isDueTomorrow = memoryVerse.dueDate === addDays(localDate, 1);

  return (
    <>
      <PageHeader isModal title={memoryVerse.reference} />
      <PageScrollView>
        <EmptyState
          title={translate('learnPage.memorized.title')}
          message={translate(
            isDueTomorrow
              ? 'learnPage.memorized.dueTomorrow'
              : 'learnPage.memorized.scheduled',
          )}>
          <Button
            label={translate('actions.done')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </PageScrollView>
    </>
  );
}
