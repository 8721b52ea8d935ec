import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {formatDate, formatTime} from '../../logic/dates/formatDates';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import ListRow from '../cards/ListRow';

/**
 * A row that opens `Input`, the DateTimeInput service. `value` is a localDate
 * when `mode` is `date`, and `HH:mm` when it is `time`.
 */
export default function DateTimeRow({Input, ...inputProps}) {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const {mode, label, value, uses24HourClock} = inputProps;
  const isTime = mode === 'time';

  function toggleInput() {
    KeyboardController.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        icon={isTime ? 'schedule' : 'event'}
        label={label}
        value={
          isTime
            ? formatTime(value, uses24HourClock)
            : formatDate(value, 'shortDate')
        }
        aria-expanded={isOpen}
        onPress={toggleInput}
      />
      {isOpen && (
        <Input
          {...inputProps}
          theme={theme}
          style={styles.input}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {alignSelf: 'center', marginBottom: SPACING.md},
});
