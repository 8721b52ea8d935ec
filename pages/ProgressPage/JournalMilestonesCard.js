import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {useStreak} from '../../data/stores/streakHooks';
import {translate} from '../../logic/localization/translate';
import {
  getJournalMilestones,
  getNextJournalMilestone,
} from '../../logic/streaks/journalMilestones';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import ChartCard from './ChartCard';

const BADGE_SIZE = 38;

export default function JournalMilestonesCard() {
  const styles = useThemedStyles(createStyles);
  const streak = useStreak('journal');

  if (!streak) {
    return null;
  }
  const milestones = getJournalMilestones(streak);
  const nextMilestone = getNextJournalMilestone(streak);
  const caption = nextMilestone
    ? translate('progressPage.milestones.next', {
        count: nextMilestone.remainingDayCount,
        dayCount: nextMilestone.dayCount,
      })
    : translate('progressPage.milestones.allReached');
  const summary = milestones
    .map(({dayCount, isReached}) =>
      translate(
        isReached
          ? 'progressPage.milestones.reached'
          : 'progressPage.milestones.notReached',
        {dayCount},
      ),
    )
    .join(' ');

  return (
    <ChartCard
      title={translate('progressPage.milestones.title')}
      caption={caption}
      summary={summary}>
      <View style={styles.badges}>
        {milestones.map(({dayCount, isReached}) => (
          <View
            key={dayCount}
            style={[
              styles.badge,
              isReached ? styles.reached : styles.notReached,
            ]}>
            <AppText
              variant="gridLabel"
              color={isReached ? 'onAccent' : 'textMuted'}>
              {dayCount}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: SPACING.sm,
    },
    badge: {
      alignItems: 'center',
      borderRadius: RADII.pill,
      justifyContent: 'center',
      minHeight: BADGE_SIZE,
      minWidth: BADGE_SIZE,
      paddingHorizontal: SPACING.xs,
    },
    reached: {backgroundColor: colors.accent},
    notReached: {borderColor: colors.border, borderWidth: 1.5},
  });
}
