import {StyleSheet} from 'react-native';

import AppText from '../../components/text/AppText';
import {useStreak} from '../../data/stores/streakHooks';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';

function describeStreak({current, best}) {
  return current > 0
    ? translate('journalPage.streak', {current, best})
    : translate('journalPage.bestStreak', {count: best});
}

export default function StreakLabel() {
  const variant = useIsLargeText() ? 'gridLabel' : 'captionStrong';
  const streak = useStreak('journal');

  return (
    streak?.best > 0 && (
      <AppText variant={variant} color="streak" style={styles.label}>
        {describeStreak(streak)}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1, paddingRight: 10},
});
