import {AppRegistry, NativeModules} from 'react-native';

import {getTheme} from '../../styles/themes';
import {
  DUE_VERSE,
  FRIDAY_VERSE,
  SATURDAY_VERSE,
  createWidgetTimeline,
} from '../factories/createWidgetTimeline';
import {createFakeStorage} from '../fakes/createFakeStorage';

jest.mock('react-native-localize', () => require('../fakes/localizeMock'));

const MEDIUM = {width: 340, height: 160};
const VERSE_WIDGET = {widgetName: 'VerseWidget', widgetId: 1, ...MEDIUM};
const PRACTICE_WIDGET = {widgetName: 'PracticeWidget', widgetId: 2, ...MEDIUM};

// Only the native module is replaced, so the library's tree builder runs.
const drawWidgetById = jest.fn();
const getWidgetInfo = jest.fn();
NativeModules.AndroidWidget = {drawWidgetById, getWidgetInfo};
// The library reads its native module when it loads.
const {createWidgets} = require('../../services/widgets');

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function listProps(tree, propName) {
  return listNodes(tree).flatMap(node => node.props[propName] ?? []);
}

/** Returns `runTask`, which runs the headless task and resolves to `{light, dark}`. */
async function createAdapter(timeline = createWidgetTimeline()) {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  const widgets = createWidgets({cache: createFakeStorage()});
  widgets.registerTaskHandler();
  await widgets.publishTimeline(timeline);
  const [, getTask] = registerTask.mock.lastCall;

  async function runTask(taskData) {
    await getTask()({widgetAction: 'WIDGET_UPDATE', ...taskData});
    return drawWidgetById.mock.lastCall[0];
  }

  function tapPracticeWidget({light}) {
    return runTask({
      ...PRACTICE_WIDGET,
      widgetAction: 'WIDGET_CLICK',
      clickAction: light.props.clickAction,
      clickActionData: JSON.stringify(light.props.clickActionData),
    });
  }

  return {runTask, tapPracticeWidget};
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:00')});
  drawWidgetById.mockClear();
  getWidgetInfo.mockResolvedValue([]);
});

it('redraws a placed widget when a timeline is published', async () => {
  getWidgetInfo.mockResolvedValueOnce([VERSE_WIDGET]);

  await createAdapter();
  await jest.runOnlyPendingTimersAsync();

  const [{light}] = drawWidgetById.mock.lastCall;
  expect(listProps(light, 'text')).toContain(FRIDAY_VERSE.text);
});

it('rejects when Android cannot list the widgets', async () => {
  getWidgetInfo.mockRejectedValue(new Error('service unavailable'));

  await expect(createAdapter()).rejects.toThrow('service unavailable');
});

it('asks to open the app when there is no timeline', async () => {
  const {runTask} = await createAdapter(null);

  const {light} = await runTask(PRACTICE_WIDGET);

  expect(listProps(light, 'text')).toContain('Open Lamplit to get started.');
});

describe('verse widget', () => {
  it("shows today's verse after midnight passes with the app closed", async () => {
    const {runTask} = await createAdapter();
    jest.setSystemTime(new Date('2027-01-09T00:00'));

    const {light} = await runTask(VERSE_WIDGET);

    expect(listProps(light, 'text')).toContain(SATURDAY_VERSE.text);
  });

  it.each(['light', 'dark'])('draws a %s variant', async colorScheme => {
    const {runTask} = await createAdapter();

    const trees = await runTask(VERSE_WIDGET);

    expect(new Set(listProps(trees[colorScheme], 'color'))).toEqual(
      new Set([getTheme(1, colorScheme).colors.text]),
    );
  });

  it('gives a screen reader the whole of a shortened verse', async () => {
    const text = 'Praise him, all his angels! '.repeat(10);
    const {runTask} = await createAdapter(
      createWidgetTimeline({pinnedVerse: {...DUE_VERSE, text}}),
    );

    const {light} = await runTask({...VERSE_WIDGET, width: 110, height: 110});

    expect(light.props.accessibilityLabel).toContain(text);
  });

  it('opens Today', async () => {
    const {runTask} = await createAdapter();

    const {light} = await runTask(VERSE_WIDGET);

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: {uri: 'lamplit://today'},
    });
  });
});

describe('practice widget', () => {
  it('starts with the verse hidden', async () => {
    const {runTask} = await createAdapter();

    const trees = await runTask(PRACTICE_WIDGET);

    expect(JSON.stringify(trees)).not.toContain(DUE_VERSE.text);
  });

  it('reveals first letters after one tap', async () => {
    const {runTask, tapPracticeWidget} = await createAdapter();

    const {light} = await tapPracticeWidget(await runTask(PRACTICE_WIDGET));

    expect(listProps(light, 'text')).toContain('P w c.');
  });

  it('reveals the text after two taps', async () => {
    const {runTask, tapPracticeWidget} = await createAdapter();
    const trees = await tapPracticeWidget(await runTask(PRACTICE_WIDGET));

    const {light} = await tapPracticeWidget(trees);

    expect(listProps(light, 'text')).toContain(DUE_VERSE.text);
  });

  it('has a button that opens Practice', async () => {
    const {runTask} = await createAdapter();

    const {light} = await runTask(PRACTICE_WIDGET);

    expect(listProps(light, 'clickActionData')).toContainEqual({
      uri: 'lamplit://practice',
    });
  });

  it('opens the app when tapped in the off state', async () => {
    const {runTask} = await createAdapter(
      createWidgetTimeline({isPracticeEnabled: false}),
    );

    const {light} = await runTask(PRACTICE_WIDGET);

    expect(light.props.clickActionData).toEqual({uri: 'lamplit://today'});
  });
});
