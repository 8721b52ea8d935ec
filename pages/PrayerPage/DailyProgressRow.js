import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {useIsNarrow} from '../../components/layout/useIsNarrow';
import AppText from '../../components/text/AppText';
import {useCanPrayNow, useDailyProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';
import DailyProgressBar from './DailyProgressBar';

export default function DailyProgressRow({people}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const progress = useDailyProgress();
  const canPrayNow = useCanPrayNow();

  if (!progress) {
    return null;
  }
  if (progress.personCount === 0) {
    const hasOpenRequests = people.some(
      person => person.openRequests.length > 0,
    );
    return (
      <Notice
        icon="event-available"
        message={translate(
          hasOpenRequests ? 'prayer.nobodyToday' : 'prayer.noRequests',
        )}
      />
    );
  }
  return (
    <AdaptiveRow gap={SPACING.lg} style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="bodyStrong">
          {translate('prayer.dailyProgress', progress)}
        </AppText>
        <DailyProgressBar progress={progress} />
      </View>
      {canPrayNow && (
        <Button
          isCompact
          icon={isNarrow ? undefined : 'play-arrow'}
          label={translate('prayNowPage.title')}
          onPress={() => navigation.navigate('PrayNow')}
        />
      )}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TARGET_SIZE},
  progress: {flexGrow: 1, flexShrink: 1, gap: 6},
});
