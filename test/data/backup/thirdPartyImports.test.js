import {selectPeople} from '../../../logic/prayer/people';
import {createJsonFile} from '../../factories/createFile';
import {createRecord} from '../../factories/createRecord';
import {createTestStores} from '../../factories/createTestStores';
import {readFixture} from '../../readFixture';
import {importFile, importIntoStores, planFile} from './backupSteps';

it.each([
  'anki.txt',
  'bible-memory.csv',
  'day-one.json',
  'prayermate.json',
  'references.txt',
])('changes nothing when %s is imported twice', async fileName => {
  const file = readFixture(`imports/${fileName}`);
  const {stores} = await importIntoStores(file);
  const expectedRecords = await stores.recordStore.readAllRecords();

  await importFile(stores, file);

  expect(await stores.recordStore.readAllRecords()).toEqual(expectedRecords);
});

describe('PrayerMate', () => {
  const file = readFixture('imports/prayermate.json');

  it('keeps the order, weekdays and paused state of the people', async () => {
    const {stores} = await importIntoStores(file);
    const personMap = stores.recordStore.getRecordMap('person');

    expect(
      selectPeople({personMap, requestMap: new Map(), personOrder: []}),
    ).toMatchObject([
      {name: 'Zoë', weekdays: [0, 6]},
      {name: 'Uncle Ray', weekdays: null},
      {name: 'Building fund', isPaused: true},
    ]);
  });

  it('previews a schedule other than every day', async () => {
    const {changes} = await planFile(await createTestStores(), file);

    expect(changes).toContainEqual(
      expect.objectContaining({title: 'Zoë', caption: 'Sun, Sat'}),
    );
  });

  it('adds requests to someone who is already listed', async () => {
    const {readRecords} = await importIntoStores(file, {
      records: [createRecord('person', 'zoe', {name: 'zoe'})],
    });

    expect(await readRecords('prayerRequest')).toContainEqual(
      expect.objectContaining({personId: 'zoe', text: 'A settled first term'}),
    );
  });

  it('adds nobody the second time when two subjects share a listed name', async () => {
    const subjects = [
      {name: 'Sam', createdDate: '2017-09-27T16:29'},
      {name: 'Sam', createdDate: '2019-02-03T08:00'},
    ];
    const namesakeFile = createJsonFile('export.json', {
      Categories: [{subjects}],
    });
    const {stores} = await importIntoStores(namesakeFile, {
      records: [createRecord('person', 'sam', {name: 'Sam'})],
    });

    expect((await planFile(stores, namesakeFile)).changes).toEqual([]);
  });

  it('adds no general request for someone who has an open one', async () => {
    const {readRecords} = await importIntoStores(file, {
      records: [
        createRecord('person', 'ray', {name: 'Uncle Ray'}),
        createRecord('prayerRequest', 'knee', {
          personId: 'ray',
          text: 'His knee',
        }),
      ],
    });

    const texts = (await readRecords('prayerRequest')).map(
      request => request.text,
    );
    expect(texts.sort()).toEqual([
      'A new roof',
      'A settled first term',
      'His knee',
    ]);
  });
});
