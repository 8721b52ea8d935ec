import {
  createImportedSchedule,
  createMemorizedFields,
  getDueVerses,
  scheduleReview,
} from '../../../logic/memorization/reviewSchedule';

function memorizeVerse(localDate) {
  return createMemorizedFields(`${localDate}T12:00:00.000Z`, localDate);
}

function reviewVerse(verse, localDate, isCorrect = true) {
  return {...verse, ...scheduleReview(verse, isCorrect, localDate)};
}

function passReviews(reviewCount) {
  return Array.from({length: reviewCount}).reduce(
    verse => reviewVerse(verse, verse.dueDate),
    memorizeVerse('2027-01-01'),
  );
}

function createScheduledVerse(intervalDays, dueDate) {
  return {
    status: 'memorized',
    ...createImportedSchedule({intervalDays, dueDate}),
  };
}

describe('scheduleReview', () => {
  it('sets the first review on the day after memorizing', () => {
    expect(memorizeVerse('2027-01-31').dueDate).toBe('2027-02-01');
  });

  it.each([
    [1, 3],
    [2, 6],
    [3, 15],
    [4, 34],
    [5, 72],
    [6, 143],
  ])(
    'follows correct answer %i with an interval of %i days',
    (reviewCount, intervalDays) => {
      expect(passReviews(reviewCount).reviewState.intervalDays).toBe(
        intervalDays,
      );
    },
  );

  it('brings a missed verse back the next day', () => {
    const verse = createScheduledVerse(15, '2027-01-08');

    expect(reviewVerse(verse, '2027-01-08', false).dueDate).toBe('2027-01-09');
  });

  it('does not move the schedule for a repeat on the same day', () => {
    const verse = reviewVerse(memorizeVerse('2027-01-07'), '2027-01-08');

    expect(scheduleReview(verse, false, '2027-01-08')).toBeNull();
  });

  it('keeps the first review when practiced on the day of memorizing', () => {
    expect(
      scheduleReview(memorizeVerse('2027-01-08'), true, '2027-01-08'),
    ).toBeNull();
  });

  it('does not move the schedule when travel makes it the previous day', () => {
    const verse = reviewVerse(memorizeVerse('2027-01-07'), '2027-01-08');

    expect(scheduleReview(verse, true, '2027-01-07')).toBeNull();
  });

  it('advances the first review of an imported verse that is missed early', () => {
    const verse = {...memorizeVerse('2027-01-01'), dueDate: '2027-01-28'};

    expect(reviewVerse(verse, '2027-01-08', false).dueDate).toBe('2027-01-09');
  });

  it('continues from an imported interval', () => {
    const verse = reviewVerse(
      createScheduledVerse(30, '2027-01-08'),
      '2027-01-08',
    );

    expect(verse.reviewState.intervalDays).toBeGreaterThan(30);
  });
});

describe('getDueVerses', () => {
  const overdueVerses = Array(25).fill(memorizeVerse('2026-11-01'));

  it('includes a verse on its due date', () => {
    expect(
      getDueVerses([memorizeVerse('2027-01-07')], '2027-01-08'),
    ).toHaveLength(1);
  });

  it('excludes a verse before its due date', () => {
    expect(getDueVerses([memorizeVerse('2027-01-08')], '2027-01-08')).toEqual(
      [],
    );
  });

  it('excludes a verse that is being learned', () => {
    const verse = {...memorizeVerse('2027-01-01'), status: 'learning'};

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
    const reviewedVerse = reviewVerse(
      memorizeVerse('2026-11-01'),
      '2027-01-08',
    );

    expect(
      getDueVerses([reviewedVerse, ...overdueVerses], '2027-01-08'),
    ).toHaveLength(19);
  });

  it('does not count early practice toward the cap', () => {
    const practicedVerse = reviewVerse(
      createScheduledVerse(30, '2027-01-20'),
      '2027-01-08',
    );

    expect(
      getDueVerses([practicedVerse, ...overdueVerses], '2027-01-08'),
    ).toHaveLength(20);
  });
});
