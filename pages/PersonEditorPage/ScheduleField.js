import {StyleSheet, View} from 'react-native';

import SegmentedControl from '../../components/inputs/SegmentedControl';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import WeekdayPicker from './WeekdayPicker';

const SCHEDULE_KINDS = ['daily', 'weekly', 'paused'];

export default function ScheduleField({
  scheduleKind,
  weekdays,
  error,
  onChange,
}) {
  useAnnouncement(error);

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
        <WeekdayPicker
          weekdays={weekdays}
          onChange={selectedWeekdays => onChange({weekdays: selectedWeekdays})}
        />
      )}
      <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
        {error ?? translate(`personEditorPage.scheduleHints.${scheduleKind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
});
