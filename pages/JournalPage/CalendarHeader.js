import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import {useStreak} from '../../data/stores/streakHooks';
import {formatDate} from '../../logic/dates/formatDates';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

function describeStreak({current, best}) {
  return current > 0
    ? translate('journalPage.streak', {current, best})
    : translate('journalPage.bestStreak', {count: best});
}

export default function CalendarHeader({month, isExpanded, onToggle}) {
  const streak = useStreak('journal');
  const title = formatDate(`${month}-01`, 'monthYear');

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}>
        <AppText variant="bodyStrong" style={styles.text}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="text" />
      </Touchable>
      {streak?.best > 0 && (
        <AppText variant="captionStrong" color="streak" style={styles.text}>
          {describeStreak(streak)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
    paddingHorizontal: 10,
  },
  toggle: {alignItems: 'center', flexDirection: 'row', maxWidth: '100%'},
  text: {flexShrink: 1},
});
