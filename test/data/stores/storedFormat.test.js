import {NewerFormatError} from '../../../data/storage/migrateStorage';
import {serializeRecords} from '../../../data/storage/serializeRecords';
import {createRecord} from '../../factories/createRecord';
import {createBlessingEdit} from '../../factories/recordEdits';
import {
  createStoreWithBlessing,
  DISK_ERROR,
  openStore,
} from '../../factories/recordStores';
import {BLESSING} from '../../factories/syncRecords';
import {createFakeStorage} from '../../fakes/createFakeStorage';

describe('unreadable records', () => {
  it.each([
    ['truncated JSON', '{"text":"Sno'],
    ['a missing field', JSON.stringify(createRecord('blessing', 'snow'))],
    ['another key’s record', JSON.stringify(BLESSING)],
  ])('reports %s and loads the other records', async (_, value) => {
    const {store} = await createStoreWithBlessing({'blessing:snow': value});

    await store.loadRecordTypes(['blessing']);

    expect(store.getRecords('blessing')).toEqual([BLESSING]);
    expect(store.getState().unreadableKeys).toEqual(['blessing:snow']);
  });

  it('leaves the value untouched', async () => {
    const {storage, store} = await createStoreWithBlessing({
      'blessing:snow': '{"text":"Sno',
    });

    await store.loadRecordTypes(['blessing']);
    await store.writeRecords([createBlessingEdit('bread')]);

    expect(await storage.getItem('blessing:snow')).toBe('{"text":"Sno');
  });

  it('keeps the value under another key when a new record takes its key', async () => {
    const {storage, store} = await createStoreWithBlessing({
      'blessing:snow': '{"text":"Sno',
    });

    await store.writeRecords([createBlessingEdit('snow')]);

    expect(await storage.getItem('unreadable:blessing:snow')).toBe(
      '{"text":"Sno',
    );
  });
});

describe('format version', () => {
  it('is stored on the first launch', async () => {
    const {storage} = await createStoreWithBlessing();

    expect(await storage.getItem('meta:formatVersion')).toBe('1');
  });

  it('refuses a newer format and writes nothing', async () => {
    const storage = createFakeStorage({'meta:formatVersion': '2'});

    await expect(openStore(storage)).rejects.toThrow(NewerFormatError);

    expect(storage.getSnapshot()).toEqual({'meta:formatVersion': '2'});
  });

  it('writes nothing after a failed read at launch', async () => {
    const storage = createFakeStorage(serializeRecords([BLESSING]));
    jest.spyOn(storage, 'getItem').mockRejectedValue(DISK_ERROR);

    await expect(openStore(storage)).rejects.toBe(DISK_ERROR);

    expect(storage.getSnapshot()).toEqual(serializeRecords([BLESSING]));
  });
});
