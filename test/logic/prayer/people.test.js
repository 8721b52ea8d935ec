import {movePerson, selectPeople} from '../../../logic/prayer/people';
import {
  createAnswer,
  createPerson,
  createPrayerList,
  createPrayerMaps,
  createRequest,
} from '../../factories/prayerRecords';

const DELETED = {deletedAt: '2027-01-07T12:00:00.000Z'};

describe('selectPeople', () => {
  it('numbers people in the stored order', () => {
    const maps = createPrayerMaps([createPerson('ana'), createPerson('ben')]);

    expect(selectPeople({...maps, personOrder: ['ben', 'ana']})).toMatchObject([
      {id: 'ben', sortOrder: 0},
      {id: 'ana', sortOrder: 1},
    ]);
  });

  it('appends people missing from the stored order, oldest first', () => {
    const maps = createPrayerMaps([
      createPerson('newer', {createdAt: '2027-01-02T12:00:00.000Z'}),
      createPerson('older', {createdAt: '2027-01-01T12:00:00.000Z'}),
      createPerson('ordered', {createdAt: '2027-01-03T12:00:00.000Z'}),
    ]);

    expect(selectPeople({...maps, personOrder: ['ordered']})).toMatchObject([
      {id: 'ordered'},
      {id: 'older'},
      {id: 'newer'},
    ]);
  });
});

describe('selectPrayerList', () => {
  it('leaves answered requests out of openRequests', () => {
    const [mom] = createPrayerList([
      createPerson('mom'),
      createRequest('sleep', 'mom'),
      createRequest('surgery', 'mom'),
      createAnswer('surgery'),
    ]);

    expect(mom.openRequests).toMatchObject([{id: 'sleep'}]);
  });

  it('omits a deleted person whose requests are deleted', () => {
    const people = createPrayerList([
      createPerson('mom', DELETED),
      createRequest('sleep', 'mom', DELETED),
    ]);

    expect(people).toEqual([]);
  });

  it('keeps a deleted person who has a live request', () => {
    const people = createPrayerList([
      createPerson('mom', {name: 'Mom', ...DELETED}),
      createRequest('sleep', 'mom'),
    ]);

    expect(people).toMatchObject([{name: 'Mom', requestIds: ['sleep']}]);
  });

  it('shows a purged person who has a live request as unnamed', () => {
    const people = createPrayerList([
      createPerson('mom', {name: undefined, ...DELETED}),
      createRequest('sleep', 'mom'),
    ]);

    expect(people).toMatchObject([{name: 'Unnamed'}]);
  });

  it('adds no person for an answered request that has lost its personId', () => {
    const people = createPrayerList([
      createRequest('sleep', undefined, DELETED),
      createAnswer('sleep'),
    ]);

    expect(people).toEqual([]);
  });

  it('shows a request whose person has not synced yet', () => {
    expect(createPrayerList([createRequest('sleep', 'mom')])).toMatchObject([
      {name: 'Unnamed', requestIds: ['sleep']},
    ]);
  });
});

describe('movePerson', () => {
  it.each([
    ['c', 0, ['c', 'a', 'b']],
    ['a', 1, ['b', 'a', 'c']],
    ['a', 2, ['b', 'c', 'a']],
  ])('moves %s to index %i', (personId, targetIndex, expectedIds) => {
    expect(movePerson(['a', 'b', 'c'], personId, targetIndex)).toEqual(
      expectedIds,
    );
  });
});
