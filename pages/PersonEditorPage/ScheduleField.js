import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {formatWeekday, WEEKDAYS} from '../../logic/prayer/schedules';
import {SPACING} from '../../styles/spacing';

const SCHEDULE_KINDS = ['daily', 'weekly', 'paused'];

export default function ScheduleField({
  scheduleKind,
  weekdays,
  error,
  onChange,
}) {
  useAnnouncement(error);

  function toggleWeekday(weekday) {
    onChange({
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter(selectedDay => selectedDay !== weekday)
        : [...weekdays, weekday],
    });
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted">
        {translate('prayer.schedule')}
      </AppText>
      <SegmentedControl
        options={SCHEDULE_KINDS.map(value => ({
          value,
          label: translate(`prayer.schedules.${value}`),
        }))}
        value={scheduleKind}
        onChange={value => onChange({scheduleKind: value})}
      />
      {scheduleKind === 'weekly' && (
        <View style={styles.weekdays}>
          {WEEKDAYS.map(weekday => {
            const isSelected = weekdays.includes(weekday);
            return (
              <Chip
                key={weekday}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={formatWeekday(weekday, 'weekday')}
                label={formatWeekday(weekday, 'shortWeekday')}
                icon={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                isHighlighted={isSelected}
                onPress={() => toggleWeekday(weekday)}
              />
            );
          })}
        </View>
      )}
      <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
        {error ?? translate(`personEditorPage.scheduleHints.${scheduleKind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  weekdays: {columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap'},
});
