import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import AppText from '../../components/text/AppText';
import {useStores} from '../../data/AppContext';
import {acceptWeeklySchedule} from '../../data/stores/personActions';
import {saveSetting, useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {
  getDailyPeople,
  shouldOfferWeeklySchedule,
} from '../../logic/prayer/schedules';
import {SPACING} from '../../styles/spacing';

/** Offers to spread a long daily list over the week, until the user decides. */
export default function WeeklyScheduleOffer({people}) {
  const stores = useStores();
  const runAction = useAction();
  const {showToast} = usePopups();
  const hasOffered = useSetting('hasOfferedWeeklySchedule');

  async function acceptOffer() {
    if (await runAction(() => acceptWeeklySchedule(stores, people))) {
      showToast({message: translate('prayerPage.weeklyOffer.accepted')});
    }
  }

  function declineOffer() {
    return runAction(() =>
      saveSetting(stores, 'hasOfferedWeeklySchedule', true),
    );
  }

  if (hasOffered || !shouldOfferWeeklySchedule(people)) {
    return null;
  }
  return (
    <Card variant="soft" style={styles.card}>
      <AppText role="heading" variant="section">
        {translate('prayerPage.weeklyOffer.title')}
      </AppText>
      <AppText variant="subtitle" color="textMuted">
        {translate('prayerPage.weeklyOffer.message', {
          count: getDailyPeople(people).length,
        })}
      </AppText>
      <AdaptiveRow style={styles.actions}>
        <Button
          isCompact
          variant="surface"
          label={translate('prayerPage.weeklyOffer.accept')}
          onPress={acceptOffer}
        />
        <Button
          isCompact
          variant="text"
          label={translate('prayerPage.weeklyOffer.decline')}
          onPress={declineOffer}
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, marginTop: SPACING.md},
  actions: {marginTop: SPACING.sm},
});
