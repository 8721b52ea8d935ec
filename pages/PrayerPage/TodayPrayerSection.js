import {StyleSheet, View} from 'react-native';

import SectionHeading from '../../components/layout/SectionHeading';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useDailyProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import DailyProgressBar from './DailyProgressBar';
import PrayerCarousel from './PrayerCarousel';
import PrayerCelebration from './PrayerCelebration';
import PrayerInvitation from './PrayerInvitation';

export default function TodayPrayerSection() {
  const progress = useDailyProgress();

  if (!progress) {
    return <SkeletonCards cardCount={1} />;
  }
  return (
    <View testID="todayPage.prayerSection" style={styles.section}>
      {progress.personCount > 0 ? (
        <View style={styles.heading}>
          <SectionHeading
            title={translate('todayPrayer.title')}
            caption={translate('prayer.dailyProgress', progress)}
          />
          <DailyProgressBar progress={progress} />
        </View>
      ) : (
        <PrayerInvitation />
      )}
      <PrayerCarousel />
      <PrayerCelebration />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md},
  heading: {gap: SPACING.sm},
});
