import {
  createImportedSchedule,
  createMemorizedFields,
  getDueVerses,
  scheduleReview,
} from '../../../logic/memorization/reviewSchedule';

function memorizeOn(localDate) {
  return createMemorizedFields(`${localDate}T12:00:00.000Z`, localDate);
}

function reviewOn(verse, localDate, isCorrect = true) {
  return {...verse, ...scheduleReview(verse, isCorrect, localDate)};
}

function createScheduledVerse(intervalDays, dueDate) {
  return {
    status: 'memorized',
    ...createImportedSchedule({intervalDays, dueDate}),
  };
}

describe('scheduleReview', () => {
  it('sets the first review on the day after memorizing', () => {
    expect(memorizeOn('2027-01-31').dueDate).toBe('2027-02-01');
  });

  it('lengthens the interval with each correct answer', () => {
    let verse = memorizeOn('2027-01-01');

    const intervals = Array.from({length: 6}, () => {
      verse = reviewOn(verse, verse.dueDate);
      return verse.reviewState.intervalDays;
    });

    expect(intervals).toEqual([3, 6, 15, 34, 72, 143]);
  });

  it('brings a missed verse back the next day', () => {
    const verse = createScheduledVerse(15, '2027-01-08');

    expect(reviewOn(verse, '2027-01-08', false).dueDate).toBe('2027-01-09');
  });

  it('does not move the schedule for a repeat on the same day', () => {
    const verse = reviewOn(memorizeOn('2027-01-07'), '2027-01-08');

    expect(scheduleReview(verse, false, '2027-01-08')).toBeNull();
  });

  it('keeps the first review when practiced on the day of memorizing', () => {
    expect(
      scheduleReview(memorizeOn('2027-01-08'), true, '2027-01-08'),
    ).toBeNull();
  });

  it('does not move the schedule when travel makes it the previous day', () => {
    const verse = reviewOn(memorizeOn('2027-01-07'), '2027-01-08');

    expect(scheduleReview(verse, true, '2027-01-07')).toBeNull();
  });

  it('advances the first review of an imported verse that is missed early', () => {
    const verse = {...memorizeOn('2027-01-01'), dueDate: '2027-01-28'};

    expect(reviewOn(verse, '2027-01-08', false).dueDate).toBe('2027-01-09');
  });

  it('continues from an imported interval', () => {
    const verse = reviewOn(
      createScheduledVerse(30, '2027-01-08'),
      '2027-01-08',
    );

    expect(verse.reviewState.intervalDays).toBeGreaterThan(30);
  });
});

describe('getDueVerses', () => {
  const overdueVerses = Array(25).fill(memorizeOn('2026-11-01'));

  it('includes a verse on its due date', () => {
    expect(getDueVerses([memorizeOn('2027-01-07')], '2027-01-08')).toHaveLength(
      1,
    );
  });

  it('excludes a verse before its due date', () => {
    expect(getDueVerses([memorizeOn('2027-01-08')], '2027-01-08')).toEqual([]);
  });

  it('excludes a verse that is being learned', () => {
    const verse = {...memorizeOn('2027-01-01'), status: 'learning'};

    expect(getDueVerses([verse], '2027-01-08')).toEqual([]);
  });

  it('puts a weak verse before a strong one that is longer overdue', () => {
    const strongVerse = createScheduledVerse(120, '2026-12-20');
    const weakVerse = createScheduledVerse(3, '2027-01-03');

    expect(getDueVerses([strongVerse, weakVerse], '2027-01-08')).toEqual([
      weakVerse,
      strongVerse,
    ]);
  });

  it('caps the day at 20 reviews', () => {
    expect(getDueVerses(overdueVerses, '2027-01-08')).toHaveLength(20);
  });

  it('counts the day’s answered reviews toward the cap', () => {
    const reviewedVerse = reviewOn(memorizeOn('2026-11-01'), '2027-01-08');

    expect(
      getDueVerses([reviewedVerse, ...overdueVerses], '2027-01-08'),
    ).toHaveLength(19);
  });

  it('does not count early practice toward the cap', () => {
    const practicedVerse = reviewOn(
      createScheduledVerse(30, '2027-01-20'),
      '2027-01-08',
    );

    expect(
      getDueVerses([practicedVerse, ...overdueVerses], '2027-01-08'),
    ).toHaveLength(20);
  });
});
