const STEP_ORDER = ['verse', 'review', 'prayer', 'journal', 'closing'];

/**
 * Returns the steps after `step` that have something to do. `workload` is
 * `{dueVerseCount, personCount, hasJournalEntry}`.
 */
export function getRemainingSteps(step, workload) {
  return STEP_ORDER.slice(STEP_ORDER.indexOf(step) + 1).filter(laterStep =>
    hasWork(laterStep, workload),
  );
}

function hasWork(step, {dueVerseCount, personCount, hasJournalEntry}) {
  switch (step) {
    case 'review':
      return dueVerseCount > 0;
    case 'prayer':
      return personCount > 0;
    case 'journal':
      return !hasJournalEntry;
    default:
      return true;
  }
}

/** A position is `{localDate, step, stepNumber}`. */
function createStartPosition(localDate) {
  return {localDate, step: 'verse', stepNumber: 1};
}

export function advancePosition(position, workload) {
  const [step] = getRemainingSteps(position.step, workload);
  return {...position, step, stepNumber: position.stepNumber + 1};
}

/** Returns `notStarted`, `inProgress` or `finished`. */
export function getQuietTimeStatus(savedPosition, localDate) {
  if (savedPosition?.localDate !== localDate) {
    return 'notStarted';
  }
  return savedPosition.step === 'closing' ? 'finished' : 'inProgress';
}

/**
 * Resumes today's unfinished quiet time, past a step that was completed
 * elsewhere since. A journal entry that was begun is opened again.
 */
export function getOpeningPosition(savedPosition, localDate, workload) {
  if (getQuietTimeStatus(savedPosition, localDate) !== 'inProgress') {
    return createStartPosition(localDate);
  }
  const {step} = savedPosition;
  return step === 'journal' || hasWork(step, workload)
    ? savedPosition
    : advancePosition(savedPosition, workload);
}
