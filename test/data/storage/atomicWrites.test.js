import {
  createBlessingEdit,
  createBlessingEdits,
} from '../../factories/recordEdits';
import {openStore} from '../../factories/recordStores';
import {createFakeStorage} from '../../fakes/createFakeStorage';
import {createKillSwitch} from '../../fakes/createKillSwitch';

// 300 records and their markers take two batches: three writes stage them, the
// fourth commits them, and five more apply them.
const EDITS = createBlessingEdits(300);

async function interruptWrite(writeCount) {
  const storage = createFakeStorage();
  const killSwitch = createKillSwitch();
  const store = await openStore(killSwitch.guardStorage(storage));
  killSwitch.killAfterWrites(writeCount);
  await Promise.allSettled([store.writeRecords(EDITS)]);
  return {storage, store, killSwitch};
}

it.each([0, 1, 2, 3])(
  'leaves nothing of a write that is killed after %i steps',
  async writeCount => {
    const {storage} = await interruptWrite(writeCount);

    await openStore(storage);

    expect(await storage.getAllKeys()).toEqual(['meta:formatVersion']);
  },
);

it.each([4, 5, 6, 7, 8])(
  'completes at launch a write that is killed after %i steps',
  async writeCount => {
    const {storage} = await interruptWrite(writeCount);

    const store = await openStore(storage);

    expect(await store.readAllRecords()).toHaveLength(300);
    expect(await store.listOutboxKeys()).toHaveLength(300);
  },
);

it('completes a committed write before a later edit of the same record', async () => {
  const {storage, store, killSwitch} = await interruptWrite(4);
  killSwitch.killAfterWrites(Infinity);

  await store.writeRecords([createBlessingEdit('blessing-0', 'Edited')]);

  const reopenedStore = await openStore(storage);
  expect(
    await reopenedStore.readRecords([
      'blessing:blessing-0',
      'blessing:blessing-1',
    ]),
  ).toMatchObject([{text: 'Edited'}, {text: 'blessing-1'}]);
});

it('reports the progress of a staged write', async () => {
  const store = await openStore(createFakeStorage());
  const onProgress = jest.fn();

  await store.writeRecords(EDITS, {onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
