import {startSyncTriggers} from '../../../data/sync/startSyncTriggers';
import {createFakeNetwork} from '../../../dev/fakes/createFakeNetwork';
import {
  createSyncedDevices,
  getCloudText,
} from '../../factories/createSyncDevice';
import {createEntryEdit} from '../../factories/recordEdits';

const AUTOSAVE_INTERVAL_MS = 10000;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
});

async function startPhone(conditions) {
  const {phone, tablet, account} = await createSyncedDevices();
  const network = createFakeNetwork();
  Object.assign(phone.cloudSync.conditions, conditions);
  const stopSyncTriggers = startSyncTriggers({...phone, network});
  await jest.advanceTimersByTimeAsync(0);
  return {phone, tablet, account, network, stopSyncTriggers};
}

async function autosaveEntry(device, saveCount) {
  for (let index = 0; index < saveCount; index++) {
    await device.writeEdits(createEntryEdit(`Draft ${index}`));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);
  }
}

it('syncs once at launch and then stays idle', async () => {
  const {phone} = await startPhone();

  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

  expect(phone.getRequests('list')).toHaveLength(1);
});

it('uploads an edit after 15 seconds', async () => {
  const {phone, account} = await startPhone();

  await phone.writeEdits(createEntryEdit('Morning'));
  await jest.advanceTimersByTimeAsync(15000);

  expect(getCloudText(account)).toContain('Morning');
});

it('uploads twice in five minutes of autosaves', async () => {
  const {phone} = await startPhone();

  await autosaveEntry(phone, 30);

  expect(phone.getRequests('write')).toHaveLength(2);
});

it('doubles the delay between retries, whatever is edited meanwhile', async () => {
  const requestTimes = [];
  const {phone} = await startPhone({
    errorCode: 'failed',
    onRequest: () => requestTimes.push(Date.now()),
  });

  await autosaveEntry(phone, 8);

  expect(requestTimes).toEqual([0, 5000, 15000, 35000, 75000]);
});

it('reports offline although the cloud would accept the write', async () => {
  const {phone, network} = await startPhone();
  network.setIsConnected(false);

  await phone.writeEdits(createEntryEdit('Morning'));
  await jest.advanceTimersByTimeAsync(15000);

  expect(phone.getStatus()).toBe('offline');
});

it('syncs when the connection returns', async () => {
  const {phone, account, network} = await startPhone();
  network.setIsConnected(false);
  await phone.writeEdits(createEntryEdit('Morning'));

  network.setIsConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getCloudText(account)).toContain('Morning');
});

it('pulls when another device announces a revision', async () => {
  const {phone, tablet} = await startPhone();
  await tablet.writeEdits(createEntryEdit('Morning'));

  await tablet.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(await phone.readLiveRecords('journalEntry')).toHaveLength(1);
});

it('cancels a scheduled sync when it is stopped', async () => {
  const {phone, stopSyncTriggers} = await startPhone();
  await phone.writeEdits(createEntryEdit('Morning'));

  stopSyncTriggers();

  expect(jest.getTimerCount()).toBe(0);
});
