import {useState} from 'react';

import {usePrayerList, usePrayNowQueue} from '../../data/stores/prayerHooks';
import {usePrayAction} from '../PrayerPage/usePrayAction';

/**
 * Steps through the queue in the order that it had when it first loaded, and
 * returns undefined until then. A person with no open request left drops out.
 */
export function usePrayNowSession() {
  const people = usePrayerList();
  const queue = usePrayNowQueue();
  const setPrayed = usePrayAction();
  const [queuedIds, setQueuedIds] = useState();
  const [completedSteps, setCompletedSteps] = useState([]);

  if (!queuedIds) {
    if (queue) {
      setQueuedIds(queue.map(({id}) => id));
    }
    return undefined;
  }

  const peopleById = new Map(people.map(person => [person.id, person]));
  const visitedIds = new Set(completedSteps.map(step => step.personId));
  const remainingPeople = queuedIds
    .filter(id => !visitedIds.has(id))
    .map(id => peopleById.get(id))
    .filter(person => person?.openRequests.length > 0);
  const [currentPerson] = remainingPeople;

  function completeStep(prayedRequestIds) {
    setCompletedSteps([
      ...completedSteps,
      {personId: currentPerson.id, prayedRequestIds},
    ]);
  }

  async function prayAndAdvance(requestIds) {
    if (await setPrayed(requestIds, true)) {
      completeStep(requestIds);
    }
  }

  async function undoLastStep() {
    const {prayedRequestIds} = completedSteps[completedSteps.length - 1];
    if (await setPrayed(prayedRequestIds, false)) {
      setCompletedSteps(completedSteps.slice(0, -1));
    }
  }

  return {
    isFinished: !currentPerson,
    person: currentPerson,
    position: completedSteps.length + 1,
    personCount: completedSteps.length + remainingPeople.length,
    prayAndAdvance,
    skipPerson: () => completeStep([]),
    undoLastStep,
  };
}
