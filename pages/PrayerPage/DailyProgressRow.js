import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import {useDailyProgress, usePrayNowQueue} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';
import DailyProgressBar from './DailyProgressBar';

export default function DailyProgressRow() {
  const navigation = useNavigation();
  const progress = useDailyProgress();
  const queue = usePrayNowQueue();

  if (!progress) {
    return null;
  }
  if (progress.personCount === 0) {
    return (
      <Notice
        icon="event-available"
        message={translate('prayer.nobodyToday')}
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
      {queue.length > 0 && (
        <Button
          isCompact
          icon="play-arrow"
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
