import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import {formatDate} from '../../logic/dates/formatDates';
import {translate} from '../../logic/localization/translate';
import {useTheme} from '../../styles/ThemeContext';

const CIRCLE_SIZE = 40;

function getDayColors({isToday, isFuture, hasEntry}) {
  if (isToday) {
    return {background: 'accent', foreground: 'onAccent'};
  }
  if (hasEntry) {
    return {background: 'accentSoft', foreground: 'accent'};
  }
  return {background: 'surface', foreground: isFuture ? 'textMuted' : 'text'};
}

export default function CalendarDay({localDate, today, hasEntry}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const isFuture = localDate > today;
  const isToday = localDate === today;
  const {background, foreground} = getDayColors({isToday, isFuture, hasEntry});
  const date = formatDate(localDate, 'weekdayLongDate');

  return (
    <Touchable
      aria-label={
        hasEntry ? translate('journalCalendar.dayWithEntry', {date}) : date
      }
      disabled={isFuture && !hasEntry}
      onPress={() => navigation.navigate('JournalEditor', {localDate})}
      style={styles.day}>
      <View style={[styles.circle, {backgroundColor: colors[background]}]}>
        <AppText variant="gridLabel" color={foreground}>
          {formatDate(localDate, 'day')}
        </AppText>
        {hasEntry && (
          <View style={[styles.dot, {backgroundColor: colors[foreground]}]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {alignItems: 'center', flex: 1, justifyContent: 'center', minWidth: 0},
  circle: {
    alignItems: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    justifyContent: 'center',
    minHeight: CIRCLE_SIZE,
    minWidth: CIRCLE_SIZE,
  },
  dot: {borderRadius: 2, bottom: 4, height: 4, position: 'absolute', width: 4},
});
