import {getScheduledPeople} from './schedules';

// A card is split into rows, so that one person's long list is virtualized too.

const GROUP_NAMES = ['today', 'otherDays', 'paused', 'noRequests'];

function getGroupName(person, scheduledPeople) {
  if (person.openRequests.length === 0) {
    return 'noRequests';
  }
  if (person.isPaused) {
    return 'paused';
  }
  return scheduledPeople.has(person) ? 'today' : 'otherDays';
}

/** A prayerAnswer or blessing record serves as its own row. */
export function addHeading(groupName, rows) {
  const heading = {type: 'heading', id: groupName, count: rows.length};
  return rows.length > 0 ? [heading, ...rows] : [];
}

function createRequestRows({openRequests}, {startsCard}) {
  return openRequests.map((request, index) => ({
    type: 'request',
    id: request.id,
    request,
    isFirst: startsCard && index === 0,
    isLast: index === openRequests.length - 1,
  }));
}

function createPersonCardRows(person) {
  const requestRows = createRequestRows(person, {startsCard: false});
  const isLast = requestRows.length === 0;
  return [
    {type: 'person', id: person.id, person, isFirst: true, isLast},
    ...requestRows,
  ];
}

/** Returns the rows of the People segment. Today's people lead, with no heading. */
export function createPeopleRows(people, localDate) {
  const scheduledPeople = new Set(getScheduledPeople(people, localDate));
  return GROUP_NAMES.flatMap(groupName => {
    const rows = people
      .filter(person => getGroupName(person, scheduledPeople) === groupName)
      .flatMap(createPersonCardRows);
    return groupName === 'today' ? rows : addHeading(groupName, rows);
  });
}

/** Returns the open requests of `person`, then those of `answers` that are theirs. */
export function createPersonDetailRows(person, answers) {
  const requestIds = new Set(person.requestIds);
  const answerRows = answers.filter(({id}) => requestIds.has(id));
  return [
    ...addHeading('open', createRequestRows(person, {startsCard: true})),
    ...addHeading('answers', answerRows),
  ];
}
