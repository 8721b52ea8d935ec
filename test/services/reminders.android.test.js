import notifee, {AlarmType, RepeatFrequency} from '@notifee/react-native';
import {getTimeZone} from 'react-native-localize';

import {getLocalTime} from '../../logic/dates/localDates';
import {getZonedTime} from '../../logic/dates/timeZones';
import {createReminders} from '../../services/reminders/createReminders';
import {scheduledTriggers} from '../fakes/notifeeMock';

jest.mock('@notifee/react-native', () => require('../fakes/notifeeMock'));
jest.mock('react-native-localize', () => require('../fakes/localizeMock'));

function getDistinctValues(selectValue) {
  return [
    ...new Set(
      Array.from(scheduledTriggers.values(), ({trigger}) =>
        selectValue(trigger),
      ),
    ),
  ];
}

beforeEach(() => {
  scheduledTriggers.clear();
  getTimeZone.mockReturnValue('America/New_York');
  jest.useFakeTimers({now: new Date('2027-03-10T08:00:00')});
});

it('stays at 09:00 across the clock change of March 14', async () => {
  await createReminders().scheduleReminder('09:00');

  expect(getDistinctValues(({timestamp}) => getLocalTime(timestamp))).toEqual([
    '09:00',
  ]);
});

it('moves to 09:00 in the new time zone after travel', async () => {
  const reminders = createReminders();
  await reminders.scheduleReminder('09:00');

  getTimeZone.mockReturnValue('Europe/Paris');
  await reminders.scheduleReminder('09:00');

  expect(
    getDistinctValues(({timestamp}) => getZonedTime(timestamp, 'Europe/Paris')),
  ).toEqual(['09:00']);
});

it('uses no repeat interval, which a reboot would shift', async () => {
  await createReminders().scheduleReminder('09:00');

  expect(getDistinctValues(({repeatFrequency}) => repeatFrequency)).toEqual([
    RepeatFrequency.NONE,
  ]);
});

it('uses inexact alarms, which need no permission', async () => {
  await createReminders().scheduleReminder('09:00');

  expect(getDistinctValues(({alarmManager}) => alarmManager.type)).toEqual([
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  ]);
});

it('keeps only the later of two overlapping requests', async () => {
  const reminders = createReminders();

  await Promise.all([
    reminders.scheduleReminder('09:00'),
    reminders.scheduleReminder('06:00'),
  ]);

  expect(getDistinctValues(({timestamp}) => getLocalTime(timestamp))).toEqual([
    '06:00',
  ]);
});

it('keeps an alarm that is a few minutes late when it refills', async () => {
  const reminders = createReminders();
  await reminders.scheduleReminder('09:00');

  jest.setSystemTime(new Date('2027-03-10T09:05:00'));
  await reminders.scheduleReminder('09:00');

  expect(getDistinctValues(({timestamp}) => timestamp)).toContain(
    Date.parse('2027-03-10T09:00:00'),
  );
});

it('cancels every trigger', async () => {
  const reminders = createReminders();
  await reminders.scheduleReminder('09:00');

  await reminders.cancelReminder();

  expect(scheduledTriggers.size).toBe(0);
});

it('reports a blocked channel as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createReminders().getPermissionStatus()).toBe('denied');
});
