import {
  getOpeningPosition,
  getRemainingSteps,
} from '../../../logic/quietTime/quietTimeSteps';

const FULL_DAY = {dueVerseCount: 2, personCount: 3, hasJournalEntry: false};

it.each([
  [{}, ['review', 'prayer', 'journal', 'closing']],
  [{dueVerseCount: 0}, ['prayer', 'journal', 'closing']],
  [{personCount: 0}, ['review', 'journal', 'closing']],
  [{hasJournalEntry: true}, ['review', 'prayer', 'closing']],
])('follows the verse, given %j, with %j', (overrides, expectedSteps) => {
  expect(getRemainingSteps('verse', {...FULL_DAY, ...overrides})).toEqual(
    expectedSteps,
  );
});

describe('getOpeningPosition', () => {
  function getOpeningStep({savedDate = '2027-01-08', savedStep, ...overrides}) {
    const savedPosition = {
      localDate: savedDate,
      step: savedStep,
      stepNumber: 2,
    };
    return getOpeningPosition(savedPosition, '2027-01-08', {
      ...FULL_DAY,
      ...overrides,
    }).step;
  }

  it('resumes the interrupted step', () => {
    expect(getOpeningStep({savedStep: 'prayer'})).toBe('prayer');
  });

  it('moves past a step that was completed elsewhere', () => {
    expect(getOpeningStep({savedStep: 'review', dueVerseCount: 0})).toBe(
      'prayer',
    );
  });

  it('returns to a journal entry that was begun', () => {
    expect(getOpeningStep({savedStep: 'journal', hasJournalEntry: true})).toBe(
      'journal',
    );
  });

  it('starts from the verse on a new day', () => {
    expect(getOpeningStep({savedDate: '2027-01-07', savedStep: 'prayer'})).toBe(
      'verse',
    );
  });

  it('starts from the verse after a finished quiet time', () => {
    expect(getOpeningStep({savedStep: 'closing'})).toBe('verse');
  });
});
