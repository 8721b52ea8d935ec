import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useDailyProgress} from '../../data/stores/prayerHooks';
import {useStreak} from '../../data/stores/streakHooks';
import {translate} from '../../logic/localization/translate';
import {describeSessionResult} from '../../logic/prayer/prayerLabels';

export default function PrayNowSummary() {
  const navigation = useNavigation();
  const message = describeSessionResult(useDailyProgress());
  const streak = useStreak('prayer');
  useAnnouncement(message);

  return (
    <>
      <PageScrollView>
        <EmptyState
          title={translate('prayNowPage.summary.title')}
          message={message}>
          {streak?.current > 1 && (
            <AppText variant="label" color="streak" align="center">
              {translate('prayNowPage.summary.streak', {
                dayCount: streak.current,
              })}
            </AppText>
          )}
        </EmptyState>
      </PageScrollView>
      <PageFooter>
        <Button
          label={translate('actions.done')}
          onPress={() => navigation.goBack()}
        />
      </PageFooter>
    </>
  );
}
