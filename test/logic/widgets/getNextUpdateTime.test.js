import {getNextUpdateTime} from '../../../logic/widgets/getNextUpdateTime';

it.each([
  {
    description: 'at the next midnight',
    now: '2027-01-08T07:00-05:00',
    hasFetchFailed: false,
    expected: '2027-01-09T00:00-05:00',
  },
  {
    description: 'at midnight on a 25-hour day',
    now: '2027-11-07T00:00-04:00',
    hasFetchFailed: false,
    expected: '2027-11-08T00:00-05:00',
  },
  {
    description: '15 minutes after a failed fetch',
    now: '2027-01-08T07:00-05:00',
    hasFetchFailed: true,
    expected: '2027-01-08T07:15-05:00',
  },
  {
    description: 'at midnight when that precedes the retry',
    now: '2027-01-08T23:55-05:00',
    hasFetchFailed: true,
    expected: '2027-01-09T00:00-05:00',
  },
])('updates $description', ({now, hasFetchFailed, expected}) => {
  expect(
    getNextUpdateTime({
      now: Date.parse(now),
      timeZone: 'America/New_York',
      hasFetchFailed,
    }),
  ).toBe(Date.parse(expected));
});
