import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
} from '@notifee/react-native';
import {getTimeZone} from 'react-native-localize';

import {createReminders} from '../../services/reminders/createReminders';
import {scheduledTriggers} from '../fakes/notifeeMock';

jest.mock('@notifee/react-native', () => require('../fakes/notifeeMock'));
jest.mock('react-native-localize', () => require('../fakes/localizeMock'));

function getTriggers() {
  return Array.from(scheduledTriggers.values(), ({trigger}) => trigger);
}

beforeEach(() => {
  scheduledTriggers.clear();
  getTimeZone.mockReturnValue('America/New_York');
  jest.useFakeTimers({now: new Date('2027-03-13T10:00:00')});
});

it.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', 'denied'],
  ['NOT_DETERMINED', 'undetermined'],
])('reports the status %s as %s', async (statusName, expected) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createReminders().requestPermission()).toBe(expected);
});

it('repeats daily from the next occurrence of the time', async () => {
  await createReminders().scheduleReminder('09:00');

  expect(getTriggers()).toMatchObject([
    {
      timestamp: Date.parse('2027-03-14T09:00:00'),
      repeatFrequency: RepeatFrequency.DAILY,
    },
  ]);
});

it('does not start on a day whose clock change skips the time', async () => {
  await createReminders().scheduleReminder('02:30');

  expect(getTriggers()).toMatchObject([
    {timestamp: Date.parse('2027-03-15T02:30:00')},
  ]);
});

it('repeats at the time in the new time zone after travel', async () => {
  getTimeZone.mockReturnValue('Europe/Paris');

  await createReminders().scheduleReminder('09:00');

  expect(getTriggers()).toMatchObject([
    {timestamp: Date.parse('2027-03-14T09:00+01:00')},
  ]);
});

it('replaces the earlier time', async () => {
  const reminders = createReminders();
  await reminders.scheduleReminder('09:00');

  await reminders.scheduleReminder('20:00');

  expect(getTriggers()).toMatchObject([
    {timestamp: Date.parse('2027-03-13T20:00:00')},
  ]);
});

it('cancels the reminder', async () => {
  const reminders = createReminders();
  await reminders.scheduleReminder('09:00');

  await reminders.cancelReminder();

  expect(getTriggers()).toEqual([]);
});

it('rejects when the system refuses the trigger', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('not allowed'),
  );

  await expect(createReminders().scheduleReminder('09:00')).rejects.toThrow(
    'not allowed',
  );
});
