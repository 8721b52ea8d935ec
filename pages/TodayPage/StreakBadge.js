import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import InlineIcon from '../../components/text/InlineIcon';
import {useStreak} from '../../data/stores/streakHooks';
import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

export default function StreakBadge() {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const streak = useStreak('reading');
  if (!streak) {
    return null;
  }
  return (
    <Touchable
      testID="todayPage.streakBadge"
      aria-label={translate('todayPage.streak', {count: streak.current})}
      accessibilityHint={translate('todayPage.streakHint')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.badge}>
      <InlineIcon name="local-fire-department" size={20} color="streak" />
      <AppText variant="barTitle" color="streak">
        {streak.current}
      </AppText>
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    badge: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: RADII.pill,
      flexDirection: 'row',
      gap: SPACING.xs,
      justifyContent: 'center',
      paddingLeft: SPACING.md,
      paddingRight: 14,
    },
  });
}
