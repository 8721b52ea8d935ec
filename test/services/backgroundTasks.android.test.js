import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';

const MINUTE_MS = 60 * 1000;

const nativeModule = {
  configure: jest.fn(),
  finish: jest.fn(),
  scheduleTask: jest.fn(),
};
NativeModules.RNBackgroundFetch = {
  ...nativeModule,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The library reads its native module when it loads.
const {createBackgroundTasks} = require('../../services/backgroundTasks');

function createAdapter(handler) {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  const backgroundTasks = createBackgroundTasks();
  backgroundTasks.registerTaskHandler(handler);
  const [, getTask] = registerTask.mock.lastCall;
  return {backgroundTasks, runHeadlessTask: getTask()};
}

async function scheduleRetry() {
  await createBackgroundTasks().scheduleTask(Date.now() + 15 * MINUTE_MS);
  return nativeModule.scheduleTask.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-01-08T07:00')});
});

it('schedules a task that outlives the app and a reboot', async () => {
  expect(await scheduleRetry()).toMatchObject({
    delay: 15 * MINUTE_MS,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('reuses the taskId for a request a minute later', async () => {
  const {taskId} = await scheduleRetry();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(await scheduleRetry()).toMatchObject({taskId});
});

it("gives a task's successor another taskId", async () => {
  const {taskId} = await scheduleRetry();
  jest.advanceTimersByTime(15 * MINUTE_MS);

  expect(await scheduleRetry()).not.toMatchObject({taskId});
});

it('runs the handler while the app is closed', async () => {
  const handler = jest.fn();

  await createAdapter(handler).runHeadlessTask({taskId: 'a', timeout: false});

  expect(handler).toHaveBeenCalledTimes(1);
});

it('runs the handler while the app is open', async () => {
  const handler = jest.fn();
  await createAdapter(handler).backgroundTasks.startPeriodicTask();

  DeviceEventEmitter.emit('fetch', {taskId: 'a', timeout: false});

  expect(handler).toHaveBeenCalledTimes(1);
});

it('finishes a task whose handler fails', async () => {
  const {runHeadlessTask} = createAdapter(() => Promise.reject(new Error()));

  await Promise.allSettled([runHeadlessTask({taskId: 'a', timeout: false})]);

  expect(nativeModule.finish).toHaveBeenCalledWith('a');
});

it('finishes a task at once when Android cancels it', async () => {
  const {runHeadlessTask} = createAdapter(() => new Promise(() => {}));

  await runHeadlessTask({taskId: 'a', timeout: true});

  expect(nativeModule.finish).toHaveBeenCalledWith('a');
});
