import {
  countDatesByMonth,
  countDatesThroughMonth,
  getPeriodMonths,
} from '../../../logic/progress/progressPeriods';

const DATES = ['2025-06-01', '2026-12-24', '2026-12-31', '2027-02-01'];
const MONTHS = ['2026-11', '2026-12', '2027-01'];

describe('getPeriodMonths', () => {
  it.each([
    [0, '2026-02', '2027-01'],
    [1, '2025-02', '2026-01'],
  ])('spans twelve months, %i years ago', (yearsAgo, firstMonth, lastMonth) => {
    const months = getPeriodMonths('2027-01-08', yearsAgo);

    expect([months.at(0), months.at(-1)]).toEqual([firstMonth, lastMonth]);
  });
});

describe('countDatesByMonth', () => {
  it('counts only the dates in each month', () => {
    expect(countDatesByMonth(DATES, MONTHS)).toEqual([0, 2, 0]);
  });
});

describe('countDatesThroughMonth', () => {
  it('includes the dates before the first month', () => {
    expect(countDatesThroughMonth(DATES, MONTHS)).toEqual([1, 3, 3]);
  });
});
