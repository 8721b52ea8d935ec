import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import PageScrollView from '../../components/layout/PageScrollView';
import {useDailyProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';

export default function PrayNowSummary() {
  const navigation = useNavigation();
  const progress = useDailyProgress();
  const hasSkippedPeople = progress.prayedCount < progress.personCount;

  return (
    <PageScrollView>
      <EmptyState
        title={translate('prayNowPage.summary.title')}
        message={translate(
          hasSkippedPeople
            ? 'prayNowPage.summary.partial'
            : 'prayNowPage.summary.complete',
          progress,
        )}>
        <Button
          label={translate('actions.done')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </PageScrollView>
  );
}
