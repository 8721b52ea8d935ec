import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import {formatDate} from '../../logic/dates/formatDates';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

export default function CalendarHeader({
  month,
  isExpanded,
  onToggle,
  children,
}) {
  // The title grows no more than the days below it.
  const titleVariant = useIsLargeText() ? 'barTitle' : 'bodyStrong';
  const title = formatDate(`${month}-01`, 'monthYear');

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}>
        <AppText variant={titleVariant} style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="text" />
      </Touchable>
      {children}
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
    paddingLeft: 10,
  },
  toggle: {alignItems: 'center', flexDirection: 'row', maxWidth: '100%'},
  title: {flexShrink: 1},
});
