import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import {addMonths, getMonth} from '../../logic/dates/calendar';
import {translate} from '../../logic/localization/translate';

export default function MonthStepper({month, today, onSelectMonth, onJump}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        variant="text"
        label={translate('journalCalendar.previousMonth')}
        onPress={() => onSelectMonth(addMonths(month, -1))}
      />
      <Button
        isCompact
        variant="text"
        label={translate('journalCalendar.chooseYear')}
        onPress={onJump}
        style={styles.jumpButton}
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
  stepper: {alignItems: 'center', flexDirection: 'row'},
  jumpButton: {flex: 1},
});
