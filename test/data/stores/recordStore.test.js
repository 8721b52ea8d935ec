import {serializeRecords} from '../../../data/storage/serializeRecords';
import {addDays} from '../../../logic/dates/localDates';
import {createDeletionEdit} from '../../../logic/records/deletionEdits';
import {createRecord} from '../../factories/createRecord';
import {
  createBlessingEdit,
  createEntryEdit,
  createEntryFields,
  ENTRY_DATE,
} from '../../factories/recordEdits';
import {
  createStoreWithBlessing,
  DISK_ERROR,
  openStore,
} from '../../factories/recordStores';
import {BLESSING} from '../../factories/syncRecords';
import {createFakeStorage} from '../../fakes/createFakeStorage';

/** Requests 1,000 blessings and then the people, and resolves to the order of arrival. */
async function loadBlessingsThenPeople(personCount) {
  const blessings = Array.from({length: 1000}, (_, index) => ({
    ...BLESSING,
    id: `blessing-${index}`,
  }));
  const people = Array.from({length: personCount}, (_, index) =>
    createRecord('person', `person-${index}`, {name: 'Ruth'}),
  );
  const store = await openStore(
    createFakeStorage(serializeRecords([...blessings, ...people])),
  );
  await store.loadRecordTypes(['blessing', 'person']);
  return store.getState().loadedTypes;
}

describe('loading', () => {
  it('lists no keys and reads no record at launch', async () => {
    const {storage} = await createStoreWithBlessing();
    jest.spyOn(storage, 'getAllKeys');
    jest.spyOn(storage, 'getMany');

    await openStore(storage);

    expect(storage.getAllKeys).not.toHaveBeenCalled();
    expect(storage.getMany).not.toHaveBeenCalled();
  });

  it('tells a record that is not loaded from one that is absent', async () => {
    const {store} = await createStoreWithBlessing();

    await store.loadRecords('blessing', ['snow']);

    expect(store.getRecord('blessing', 'rain')).toBeUndefined();
    expect(store.getRecord('blessing', 'snow')).toBeNull();
  });

  it('loads a 5 MB journal', async () => {
    const entries = Array.from({length: 3650}, (_, index) => {
      const date = addDays(ENTRY_DATE, -index);
      return createRecord(
        'journalEntry',
        date,
        createEntryFields('a'.repeat(1400), date),
      );
    });
    const store = await openStore(createFakeStorage(serializeRecords(entries)));

    await store.loadRecordTypes(['journalEntry']);

    expect(store.getRecords('journalEntry')).toHaveLength(3650);
  });

  it('finishes one long read before it starts the next', async () => {
    expect(await loadBlessingsThenPeople(300)).toEqual(['blessing', 'person']);
  });

  it('does not make a short read wait for a long one', async () => {
    expect(await loadBlessingsThenPeople(3)).toEqual(['person', 'blessing']);
  });

  it('reads again after a failed read', async () => {
    const {storage, store} = await createStoreWithBlessing();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(DISK_ERROR);

    await expect(store.loadRecordTypes(['blessing'])).rejects.toBe(DISK_ERROR);
    await store.loadRecordTypes(['blessing']);

    expect(store.getRecords('blessing')).toEqual([BLESSING]);
  });

  it('keeps a write that overtakes a slow read', async () => {
    const {storage, store} = await createStoreWithBlessing();
    jest.spyOn(storage, 'getMany').mockImplementationOnce(async () => {
      await store.writeRecords([createBlessingEdit('rain', 'More rain')]);
      return serializeRecords([BLESSING]);
    });

    await store.loadRecords('blessing', ['rain']);

    expect(store.getRecord('blessing', 'rain').text).toBe('More rain');
  });

  it('returns the same array after a write of another type', async () => {
    const {store} = await createStoreWithBlessing();
    await store.loadRecordTypes(['blessing']);
    const blessings = store.getRecords('blessing');

    await store.writeRecords([createEntryEdit('Morning')]);

    expect(store.getRecords('blessing')).toBe(blessings);
  });

  it('lists a new id in order', async () => {
    const {store} = await createStoreWithBlessing();
    await store.listRecordIds('blessing');

    await store.writeRecords([createBlessingEdit('bread')]);

    expect(store.getRecordIds('blessing')).toEqual(['bread', 'rain']);
  });
});

describe('writing', () => {
  it('writes only the record and its outbox marker, in one transaction', async () => {
    const {storage, store} = await createStoreWithBlessing();
    jest.spyOn(storage, 'setMany');

    await store.writeRecords([createBlessingEdit('bread')]);

    expect(storage.setMany.mock.calls).toEqual([
      [
        {
          'blessing:bread': expect.any(String),
          'outbox:blessing:bread': expect.any(String),
        },
      ],
    ]);
  });

  it('applies unawaited writes in call order', async () => {
    const {store} = await createStoreWithBlessing();
    const appendText = suffix =>
      store.writeRecords([
        {
          type: 'blessing',
          id: 'rain',
          fields: ({text}) => ({text: text + suffix}),
        },
      ]);

    await Promise.all([appendText(' and'), appendText(' sun')]);

    expect(store.getRecord('blessing', 'rain').text).toBe(
      'Rain at last and sun',
    );
  });

  it('keeps a deleted record as a tombstone', async () => {
    const {store} = await createStoreWithBlessing();
    await store.loadRecordTypes(['blessing']);

    await store.writeRecords([createDeletionEdit(BLESSING)]);

    expect(store.getRecords('blessing')).toEqual([]);
    expect(store.getRecordMap('blessing').get('rain').text).toBe(
      'Rain at last',
    );
  });

  it('shows no change after a failed write', async () => {
    const {storage, store} = await createStoreWithBlessing();
    await store.loadRecordTypes(['blessing']);
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(DISK_ERROR);

    await expect(
      store.writeRecords([createBlessingEdit('bread')]),
    ).rejects.toBe(DISK_ERROR);

    expect(store.getRecords('blessing')).toEqual([BLESSING]);
  });

  it('accepts a write after a failed one', async () => {
    const {storage, store} = await createStoreWithBlessing();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(DISK_ERROR);

    await Promise.allSettled([
      store.writeRecords([createBlessingEdit('bread')]),
    ]);
    await store.writeRecords([createBlessingEdit('wine')]);

    expect(store.getRecord('blessing', 'wine').text).toBe('wine');
  });

  it('writes none of the edits when one is invalid', async () => {
    const {storage, store} = await createStoreWithBlessing();
    const edits = [
      createBlessingEdit('bread'),
      createBlessingEdit('long', 'a'.repeat(501)),
    ];

    await expect(store.writeRecords(edits)).rejects.toThrow(
      'Invalid text in record blessing:long',
    );

    expect(await storage.getItem('blessing:bread')).toBeNull();
  });

  it('does not write over a record that it failed to read', async () => {
    const {storage, store} = await createStoreWithBlessing();
    const snapshot = storage.getSnapshot();
    jest.spyOn(storage, 'getMany').mockRejectedValue(DISK_ERROR);

    await expect(
      store.writeRecords([createBlessingEdit('rain', '')]),
    ).rejects.toBe(DISK_ERROR);

    expect(storage.getSnapshot()).toEqual(snapshot);
  });
});
