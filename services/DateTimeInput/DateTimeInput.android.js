import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import {createPickerProps, readPickerValue} from './pickerValues';

/** Opens the system dialog when it mounts, and draws nothing itself. */
export default function DateTimeInput({
  mode,
  value,
  maximumDate,
  uses24HourClock,
  onChange,
  onClose,
}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...createPickerProps({mode, value, maximumDate}),
      is24Hour: uses24HourClock,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(readPickerValue(mode, date));
      },
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
