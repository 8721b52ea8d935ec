import {countActivityKindsByDate} from '../../../logic/progress/countActivityKindsByDate';

describe('countActivityKindsByDate', () => {
  it('counts a kind once when two installations recorded it', () => {
    const monthlyActivities = [
      {month: '2027-01', reading: [7, 8], prayer: [], journal: []},
      {month: '2027-01', reading: [8], prayer: [8], journal: []},
    ];

    const kindCounts = countActivityKindsByDate(monthlyActivities, ['2027-01']);

    expect(Object.fromEntries(kindCounts)).toEqual({
      '2027-01-07': 1,
      '2027-01-08': 2,
    });
  });

  it('ignores other months', () => {
    const december = {month: '2026-12', reading: [7], prayer: [], journal: []};

    expect(countActivityKindsByDate([december], ['2027-01']).size).toBe(0);
  });
});
