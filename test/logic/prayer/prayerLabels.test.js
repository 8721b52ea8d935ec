import {
  describeLastPrayed,
  describePerson,
  describeSessionResult,
  getInitial,
} from '../../../logic/prayer/prayerLabels';

const FRIDAY = '2027-01-08';

describe('describeLastPrayed', () => {
  it.each([
    [null, 'Not prayed for yet'],
    ['2027-01-08', 'Prayed today'],
    ['2027-01-07', 'Last prayed yesterday'],
    ['2027-01-04', 'Last prayed Monday'],
    ['2026-11-02', 'Last prayed Nov 2, 2026'],
  ])('describes %s as "%s"', (lastPrayedDate, expected) => {
    expect(describeLastPrayed(lastPrayedDate, FRIDAY)).toBe(expected);
  });
});

describe('describePerson', () => {
  it.each([
    [null, FRIDAY, '2 requests'],
    [null, '2027-01-04', 'Last prayed Monday'],
    [[2], '2027-01-04', 'Tuesdays'],
  ])(
    'describes weekdays %j, last prayed on %s, as "%s"',
    (weekdays, lastPrayedDate, expected) => {
      const person = {
        weekdays,
        isPaused: false,
        openRequests: [{id: 'sleep'}, {id: 'surgery'}],
      };

      expect(describePerson(person, lastPrayedDate, FRIDAY)).toBe(expected);
    },
  );
});

describe('describeSessionResult', () => {
  it.each([
    [0, 'Your list will be here whenever you’re ready.'],
    [1, '1 of 2 prayed today. The rest will be here whenever you’re ready.'],
    [2, 'Everyone on today’s list is in God’s hands.'],
  ])('describes %i of 2 people prayed for', (prayedCount, expected) => {
    expect(describeSessionResult({prayedCount, personCount: 2})).toBe(expected);
  });
});

describe('getInitial', () => {
  it.each([
    ['mom', 'M'],
    ['“Émile”', 'É'],
    ['王芳', '王'],
    ['🙏', '🙏'],
  ])('takes the initial of %s', (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});
