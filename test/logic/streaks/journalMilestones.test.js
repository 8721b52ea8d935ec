import {
  getJournalMilestones,
  getNextJournalMilestone,
  isJournalMilestone,
} from '../../../logic/streaks/journalMilestones';

describe('isJournalMilestone', () => {
  it.each([3, 7, 14, 30, 100, 365])('accepts %i days', dayCount => {
    expect(isJournalMilestone(dayCount)).toBe(true);
  });

  it.each([0, 1, 4, 366])('rejects %i days', dayCount => {
    expect(isJournalMilestone(dayCount)).toBe(false);
  });
});

describe('getJournalMilestones', () => {
  it('keeps the milestones of the best streak after it has ended', () => {
    expect(getJournalMilestones({current: 0, best: 14})).toEqual([
      {dayCount: 3, isReached: true},
      {dayCount: 7, isReached: true},
      {dayCount: 14, isReached: true},
      {dayCount: 30, isReached: false},
      {dayCount: 100, isReached: false},
      {dayCount: 365, isReached: false},
    ]);
  });
});

describe('getNextJournalMilestone', () => {
  it('counts from the current streak to the first milestone never reached', () => {
    expect(getNextJournalMilestone({current: 2, best: 3})).toEqual({
      dayCount: 7,
      remainingDayCount: 5,
    });
  });

  it('is null once 365 days are reached', () => {
    expect(getNextJournalMilestone({current: 0, best: 365})).toBeNull();
  });
});
