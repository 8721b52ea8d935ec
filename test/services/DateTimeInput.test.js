import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import DateTimeInput from '../../services/DateTimeInput/DateTimeInput';
import {getTheme} from '../../styles/themes';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-localize', () => require('../fakes/localizeMock'));

it.each([
  ['date', '2027-01-01', '2027-01-08'],
  ['time', '07:00', '23:30'],
])('reports the %s in local time', (mode, value, expected) => {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      mode={mode}
      value={value}
      theme={getTheme(1, 'light')}
      onChange={onChange}
    />,
  );

  const [{onValueChange}] = DateTimePicker.mock.lastCall;
  onValueChange({}, new Date('2027-01-09T04:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});
