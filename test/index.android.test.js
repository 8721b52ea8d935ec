import {NativeModules} from 'react-native';

import {loadPhoneEntryPoint} from './loadPhoneEntryPoint';

const WIDGET = {widgetId: 1, width: 340, height: 160};

jest.useFakeTimers({now: new Date('2027-01-08T00:00')});
const {taskProviders} = loadPhoneEntryPoint({
  reminder: {reminderEnabled: true, reminderTime: '09:00'},
});
const {AndroidWidget, NotifeeApiModule, RNGoogleSignin} = NativeModules;

function runMidnightTask() {
  return taskProviders.BackgroundFetch()({taskId: 'midnight', timeout: false});
}

beforeEach(() => {
  NotifeeApiModule.createTriggerNotification.mockClear();
  AndroidWidget.drawWidgetById = jest.fn();
  AndroidWidget.getWidgetInfo = async widgetName => [{...WIDGET, widgetName}];
});

it("draws today's verse when midnight passes with the app closed", async () => {
  await runMidnightTask();

  const [{light}] = AndroidWidget.drawWidgetById.mock.calls[0];
  expect(light.props.accessibilityLabel).toContain('Psalm 119:105');
});

it('refills the reminders even if the widgets fail', async () => {
  AndroidWidget.getWidgetInfo = () => Promise.reject(new Error());

  await runMidnightTask();

  expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({timestamp: Date.parse('2027-01-08T09:00')}),
  );
});

it('looks for a Google Drive account to sync with', async () => {
  const hasPreviousSignIn = jest.spyOn(RNGoogleSignin, 'hasPreviousSignIn');

  await runMidnightTask();

  expect(hasPreviousSignIn).toHaveBeenCalled();
});
