import {serializeRecords} from '../../../../data/storage/serializeRecords';
import {createFakeCloudAccount} from '../../../../dev/fakes/createFakeCloudSync';
import {syncDevices} from '../../../factories/createSyncDevice';
import {BLESSING, PERSON, REQUEST} from '../../../factories/syncRecords';
import {KilledError} from '../../../fakes/createKillSwitch';
import {CLOUD_ACTIONS} from './cloudActions';
import {createSimulatedDevice} from './createSimulatedDevice';
import {USER_ACTIONS} from './userActions';

// Near the end of a month, so that activity spans two monthly records.
const START_TIME = Date.parse('2027-01-29T12:00:00Z');
const INITIAL_SNAPSHOT = serializeRecords([BLESSING, PERSON, REQUEST]);
const ACTIONS = {...USER_ACTIONS, ...CLOUD_ACTIONS};

export const ACTION_NAMES = [...Object.keys(ACTIONS), 'restoreBackup'];

function relaunchDevice({recordStore, storage, account}) {
  return createSimulatedDevice({
    installationId: recordStore.installationId,
    snapshot: storage.records.getSnapshot(),
    account,
  });
}

/** The old phone syncs a last time; the new one starts from an earlier `snapshot`. */
async function replaceDevice(device, snapshot, model) {
  device.cloudSync.conditions.errorCode = null;
  await device.syncNow();
  model.hasRetiredDevice = true;
  return createSimulatedDevice({
    installationId: `${device.recordStore.installationId}-next`,
    snapshot,
    account: device.account,
  });
}

/** Resolves to the device's process after the step, which is new after a kill. */
async function runStep(
  device,
  {actionName, choice, killAfterWrites},
  {snapshots, model},
) {
  if (actionName === 'restoreBackup') {
    return replaceDevice(device, snapshots[choice % snapshots.length], model);
  }
  device.killSwitch.killAfterWrites(killAfterWrites ?? Infinity);
  try {
    await ACTIONS[actionName](device, choice, model);
  } catch (error) {
    if (!(error instanceof KilledError)) {
      throw error;
    }
  }
  return killAfterWrites === null ? device : relaunchDevice(device);
}

/**
 * Runs `steps` on one device for each of `clockSkews`, then reconnects and syncs
 * them all. Resolves to the model of what the user did and each device's state.
 */
export async function runSchedule({clockSkews, steps}) {
  const account = createFakeCloudAccount();
  const devices = await Promise.all(
    clockSkews.map((_, index) =>
      createSimulatedDevice({
        installationId: `device-${index}`,
        snapshot: INITIAL_SNAPSHOT,
        account,
      }),
    ),
  );
  const snapshotsByDevice = devices.map(() => []);
  const model = {
    typedWords: [],
    discardedWords: [],
    prayerDates: [],
    counts: {correctCount: 0, missedCount: 0},
    hasRetiredDevice: false,
  };

  let time = START_TIME;
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    const snapshots = snapshotsByDevice[step.deviceIndex];
    time += step.elapsedMs;
    jest.setSystemTime(time + clockSkews[step.deviceIndex]);
    device.clockStore.getState().updateClock();
    snapshots.push(device.storage.records.getSnapshot());
    devices[step.deviceIndex] = await runStep(device, step, {snapshots, model});
  }

  devices.forEach(device => {
    device.cloudSync.conditions.errorCode = null;
  });
  await syncDevices(...devices);
  return {
    model,
    statuses: devices.map(device => device.getStatus()),
    recordsByDevice: await Promise.all(
      devices.map(device => device.recordStore.readAllRecords()),
    ),
  };
}
