import {NativeModules} from 'react-native';

import {createWidgets} from '../../services/widgets';
import {createWidgetTimeline} from '../factories/createWidgetTimeline';

const publishTimeline = jest.fn();
NativeModules.WidgetPublisher = {publishTimeline};

it('passes the timeline to Swift as JSON', async () => {
  const timeline = createWidgetTimeline();

  await createWidgets().publishTimeline(timeline);

  expect(JSON.parse(publishTimeline.mock.lastCall[0])).toEqual(timeline);
});

it('rejects when Swift cannot decode the timeline', async () => {
  publishTimeline.mockRejectedValueOnce(new Error('json does not decode'));

  await expect(createWidgets().publishTimeline({})).rejects.toThrow(
    'json does not decode',
  );
});
