const MILESTONE_DAY_COUNTS = [3, 7, 14, 30, 100, 365];

export function isJournalMilestone(dayCount) {
  return MILESTONE_DAY_COUNTS.includes(dayCount);
}

/** A milestone depends on `best`, so it stays reached after the streak ends. */
export function getJournalMilestones({best}) {
  return MILESTONE_DAY_COUNTS.map(dayCount => ({
    dayCount,
    isReached: best >= dayCount,
  }));
}

/** Returns the first milestone beyond `best`, or null after the last one. */
export function getNextJournalMilestone({current, best}) {
  const dayCount = MILESTONE_DAY_COUNTS.find(count => count > best);
  return dayCount ? {dayCount, remainingDayCount: dayCount - current} : null;
}
