import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import DateTimeInput from '../../services/DateTimeInput/DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('react-native-localize', () => require('../fakes/localizeMock'));

function openDateDialog() {
  const handlers = {onChange: jest.fn(), onClose: jest.fn()};
  render(<DateTimeInput mode="date" value="2027-01-01" {...handlers} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  return {dialog, ...handlers};
}

it('reports the chosen local date', () => {
  const {dialog, onChange} = openDateDialog();

  dialog.onValueChange({}, new Date('2027-01-09T04:30:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-08');
});

it.each(['onDismiss', 'onError'])('closes on %s', callbackName => {
  const {dialog, onClose} = openDateDialog();

  dialog[callbackName]();

  expect(onClose).toHaveBeenCalledTimes(1);
});
