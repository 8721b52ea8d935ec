import {calculateStreak} from '../../../logic/streaks/calculateStreak';

describe('calculateStreak', () => {
  it('is zero without activity', () => {
    expect(calculateStreak([], '2027-01-08')).toEqual({
      current: 0,
      best: 0,
      lastDate: null,
    });
  });

  it('counts consecutive dates through today', () => {
    const activeDates = ['2027-01-06', '2027-01-07', '2027-01-08'];

    expect(calculateStreak(activeDates, '2027-01-08')).toEqual({
      current: 3,
      best: 3,
      lastDate: '2027-01-08',
    });
  });

  it('stays current when the last activity was yesterday', () => {
    const activeDates = ['2027-01-06', '2027-01-07'];

    expect(calculateStreak(activeDates, '2027-01-08').current).toBe(2);
  });

  it('ends after a whole date without activity', () => {
    const activeDates = ['2027-01-05', '2027-01-06'];

    expect(calculateStreak(activeDates, '2027-01-08')).toEqual({
      current: 0,
      best: 2,
      lastDate: '2027-01-06',
    });
  });

  it('restarts at 1 after a gap and keeps the best', () => {
    const activeDates = [
      '2027-01-04',
      '2027-01-05',
      '2027-01-06',
      '2027-01-08',
    ];

    expect(calculateStreak(activeDates, '2027-01-08')).toMatchObject({
      current: 1,
      best: 3,
    });
  });

  it('ignores the order and repetition of dates', () => {
    const activeDates = ['2027-01-08', '2027-01-07', '2027-01-08'];

    expect(calculateStreak(activeDates, '2027-01-08').current).toBe(2);
  });

  it.each([
    ['the end of daylight saving', ['2027-11-06', '2027-11-07', '2027-11-08']],
    [
      'the start of daylight saving',
      ['2027-03-13', '2027-03-14', '2027-03-15'],
    ],
    ['a new year', ['2026-12-30', '2026-12-31', '2027-01-01']],
    ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('continues across %s', (_, activeDates) => {
    expect(calculateStreak(activeDates, activeDates[2]).current).toBe(3);
  });

  it('keeps the current run when a wrong clock has recorded a later date', () => {
    const activeDates = ['2027-01-07', '2027-01-08', '2030-01-01'];

    expect(calculateStreak(activeDates, '2027-01-08').current).toBe(2);
  });

  it('is unchanged when travel turns Tuesday back into Monday', () => {
    const sundayToTuesday = ['2027-01-03', '2027-01-04', '2027-01-05'];

    expect(calculateStreak(sundayToTuesday, '2027-01-04')).toEqual({
      current: 3,
      best: 3,
      lastDate: '2027-01-05',
    });
  });
});
