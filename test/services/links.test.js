import notifee, {EventType} from '@notifee/react-native';
import {Linking} from 'react-native';

import {createLinks} from '../../services/links';

jest.mock('@notifee/react-native', () => require('../fakes/notifeeMock'));

function waitForLink(links) {
  return new Promise(links.subscribeToLinks);
}

it('delivers the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('lamplit://practice');

  expect(await waitForLink(createLinks())).toBe('lamplit://practice');
});

it('delivers a link that arrives while the app runs', async () => {
  const linkPromise = waitForLink(createLinks());

  const [, emitLink] = Linking.addEventListener.mock.lastCall;
  emitLink({url: 'lamplit://today'});

  expect(await linkPromise).toBe('lamplit://today');
});

it('delivers a notification that was pressed before the app subscribed', async () => {
  const links = createLinks();

  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await emitEvent({
    type: EventType.PRESS,
    detail: {notification: {data: {url: 'lamplit://today'}}},
  });

  expect(await waitForLink(links)).toBe('lamplit://today');
});

it('ignores a notification that was dismissed', async () => {
  const listener = jest.fn();
  createLinks().subscribeToLinks(listener);

  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
  await emitEvent({
    type: EventType.DISMISSED,
    detail: {notification: {data: {url: 'lamplit://today'}}},
  });

  expect(listener).not.toHaveBeenCalled();
});
