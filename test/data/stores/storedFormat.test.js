import {NewerFormatError} from '../../../data/storage/migrateStorage';
import {serializeRecords} from '../../../data/storage/serializeRecords';
import {createRecordStore} from '../../../data/stores/recordStore';
import {createRecord} from '../../factories/createRecord';
import {createBlessingEdit, ENTRY_DATE} from '../../factories/recordEdits';
import {createFakeStorage} from '../../fakes/createFakeStorage';

const RAIN = createRecord('blessing', 'rain', {text: 'Rain', date: ENTRY_DATE});
const DISK_ERROR = new Error('disk I/O error');

function openStore(storage) {
  return createRecordStore({storage, installationId: 'phone'});
}

async function createStoreWithRain(extraValues) {
  const storage = createFakeStorage({
    ...serializeRecords([RAIN]),
    ...extraValues,
  });
  return {storage, store: await openStore(storage)};
}

describe('unreadable records', () => {
  it.each([
    ['truncated JSON', '{"text":"Sno'],
    ['a missing field', JSON.stringify(createRecord('blessing', 'snow'))],
    ['another key’s record', JSON.stringify(RAIN)],
  ])('reports %s and loads the other records', async (_, value) => {
    const {store} = await createStoreWithRain({'blessing:snow': value});

    await store.loadRecordTypes(['blessing']);

    expect(store.getRecords('blessing')).toEqual([RAIN]);
    expect(store.getState().unreadableKeys).toEqual(['blessing:snow']);
  });

  it('leaves the value untouched', async () => {
    const {storage, store} = await createStoreWithRain({
      'blessing:snow': '{"text":"Sno',
    });

    await store.loadRecordTypes(['blessing']);
    await store.writeRecords([createBlessingEdit('bread')]);

    expect(await storage.getItem('blessing:snow')).toBe('{"text":"Sno');
  });

  it('keeps the value under another key when a new record takes its key', async () => {
    const {storage, store} = await createStoreWithRain({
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
    const {storage} = await createStoreWithRain();

    expect(await storage.getItem('meta:formatVersion')).toBe('1');
  });

  it('refuses a newer format and writes nothing', async () => {
    const storage = createFakeStorage({'meta:formatVersion': '2'});

    await expect(openStore(storage)).rejects.toThrow(NewerFormatError);

    expect(storage.getSnapshot()).toEqual({'meta:formatVersion': '2'});
  });

  it('writes nothing after a failed read at launch', async () => {
    const storage = createFakeStorage(serializeRecords([RAIN]));
    jest.spyOn(storage, 'getItem').mockRejectedValue(DISK_ERROR);

    await expect(openStore(storage)).rejects.toBe(DISK_ERROR);

    expect(storage.getSnapshot()).toEqual(serializeRecords([RAIN]));
  });
});
