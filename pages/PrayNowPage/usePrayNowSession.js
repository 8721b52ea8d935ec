import {useState} from 'react';

import {usePrayerList, usePrayNowQueue} from '../../data/stores/prayerHooks';

/**
 * Steps through the queue in the order that it had when it first loaded. A
 * person whose last open request is answered drops out.
 */
export function usePrayNowSession() {
  const people = usePrayerList();
  const queue = usePrayNowQueue();
  const [queuedIds, setQueuedIds] = useState();
  const [visitedIds, setVisitedIds] = useState([]);

  if (!queuedIds) {
    if (queue) {
      setQueuedIds(queue.map(({id}) => id));
    }
    return {isFinished: false};
  }

  const peopleById = new Map(people.map(person => [person.id, person]));
  const remainingPeople = queuedIds
    .filter(id => !visitedIds.includes(id))
    .map(id => peopleById.get(id))
    .filter(person => person?.openRequests.length > 0);
  const [currentPerson] = remainingPeople;

  return {
    isFinished: !currentPerson,
    person: currentPerson,
    position: visitedIds.length + 1,
    personCount: visitedIds.length + remainingPeople.length,
    advanceSession: () => setVisitedIds([...visitedIds, currentPerson.id]),
  };
}
