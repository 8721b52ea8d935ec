import {
  addActiveDate,
  createMonthlyActivityId,
  removeActiveDate,
  selectStreaks,
} from '../../../logic/streaks/monthlyActivity';

function createMonth(month, daysByKind) {
  return {month, reading: [], prayer: [], journal: [], ...daysByKind};
}

describe('createMonthlyActivityId', () => {
  it('joins the month and the installation id', () => {
    expect(createMonthlyActivityId('2027-01-08', 'phone')).toBe(
      '2027-01:phone',
    );
  });
});

describe('addActiveDate', () => {
  it('creates every field for the first activity of a month', () => {
    expect(addActiveDate(null, 'prayer', '2027-01-08')).toEqual({
      month: '2027-01',
      reading: [],
      prayer: [8],
      journal: [],
    });
  });

  it('keeps the days in numeric order', () => {
    const january = createMonth('2027-01', {prayer: [2, 10]});

    expect(addActiveDate(january, 'prayer', '2027-01-09')).toEqual({
      prayer: [2, 9, 10],
    });
  });

  it('returns null for a date that is already listed', () => {
    const january = createMonth('2027-01', {prayer: [8]});

    expect(addActiveDate(january, 'prayer', '2027-01-08')).toBeNull();
  });
});

describe('removeActiveDate', () => {
  it('removes the date from one kind', () => {
    const january = createMonth('2027-01', {prayer: [7, 8], reading: [8]});

    expect(removeActiveDate(january, 'prayer', '2027-01-08')).toEqual({
      prayer: [7],
    });
  });

  it('returns null when the month has no record', () => {
    expect(removeActiveDate(null, 'prayer', '2027-01-08')).toBeNull();
  });
});

describe('selectStreaks', () => {
  it('counts each kind separately', () => {
    const january = createMonth('2027-01', {reading: [6, 7, 8], prayer: [8]});

    expect(selectStreaks([january], '2027-01-08')).toEqual({
      reading: {kind: 'reading', current: 3, best: 3, lastDate: '2027-01-08'},
      prayer: {kind: 'prayer', current: 1, best: 1, lastDate: '2027-01-08'},
      journal: {kind: 'journal', current: 0, best: 0, lastDate: null},
    });
  });

  it('joins the records of several months and installations', () => {
    const monthlyActivities = [
      createMonth('2027-01', {journal: [1, 3]}),
      createMonth('2026-12', {journal: [31]}),
      createMonth('2027-01', {journal: [2, 3]}),
    ];

    expect(selectStreaks(monthlyActivities, '2027-01-03').journal.current).toBe(
      4,
    );
  });
});
