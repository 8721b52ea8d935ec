import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import {addMonths, getMonth} from '../../logic/dates/calendar';
import {translate} from '../../logic/localization/translate';

export default function MonthStepper({month, today, onSelectMonth}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        variant="text"
        label={translate('journalCalendar.previousMonth')}
        onPress={() => onSelectMonth(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        variant="text"
        label={translate('journalCalendar.nextMonth')}
        disabled={month >= getMonth(today)}
        onPress={() => onSelectMonth(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', marginLeft: 'auto'},
});
