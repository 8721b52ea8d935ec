import {selectPracticeVerses} from '../../../logic/memorization/selectPracticeVerses';

const due = {id: 'due', status: 'memorized', dueDate: '2027-01-08'};
const later = {id: 'later', status: 'memorized', dueDate: '2027-02-01'};
const learning = {id: 'learning', status: 'learning', dueDate: null};

function selectIds(selection, seed = 1) {
  return selectPracticeVerses(selection, {
    memoryVerses: [due, later, learning],
    collections: [{id: 'peace', verses: [later, learning]}],
    localDate: '2027-01-08',
    seed,
  }).map(verse => verse.id);
}

it.each([
  [{scope: 'due'}, ['due']],
  [{scope: 'all'}, ['due', 'later']],
  [{collectionId: 'peace'}, ['later']],
  [{collectionId: 'deleted'}, []],
  [{verseId: 'later'}, ['later']],
])('selects for %j the verses %j', (selection, expectedIds) => {
  expect(selectIds(selection).sort()).toEqual(expectedIds);
});

it('orders all memorized verses at random', () => {
  const firstIds = Array.from(
    {length: 10},
    (_, seed) => selectIds({scope: 'all'}, seed)[0],
  );

  expect(new Set(firstIds)).toEqual(new Set(['due', 'later']));
});
