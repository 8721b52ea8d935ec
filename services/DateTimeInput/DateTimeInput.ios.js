import DateTimePicker from '@react-native-community/datetimepicker';

import {createPickerProps, readPickerValue} from './pickerValues';

export default function DateTimeInput({
  mode,
  value,
  maximumDate,
  theme,
  style,
  onChange,
}) {
  return (
    <DateTimePicker
      {...createPickerProps({mode, value, maximumDate})}
      accentColor={theme.colors.accent}
      display={mode === 'time' ? 'spinner' : 'inline'}
      style={style}
      themeVariant={theme.colorScheme}
      onValueChange={(_event, date) => onChange(readPickerValue(mode, date))}
    />
  );
}
