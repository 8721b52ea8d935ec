import notifee, {EventType} from '@notifee/react-native';
import {Linking} from 'react-native';

/** Reports the `lamplit://` links of widgets, other apps and pressed notifications. */
export function createLinks() {
  let currentListener = null;
  let undeliveredUrl = null;

  function deliverUrl(url) {
    if (url && currentListener) {
      currentListener(url);
    } else if (url) {
      undeliveredUrl = url;
    }
  }

  async function handleNotificationEvent({type, detail}) {
    if (type === EventType.PRESS) {
      deliverUrl(detail.notification?.data?.url);
    }
  }

  // On a cold start the press arrives before the app subscribes.
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    subscribeToLinks(listener) {
      currentListener = listener;
      const subscription = Linking.addEventListener('url', ({url}) =>
        deliverUrl(url),
      );
      Linking.getInitialURL().then(initialUrl => {
        deliverUrl(undeliveredUrl ?? initialUrl);
        undeliveredUrl = null;
      });
      return () => {
        currentListener = null;
        subscription.remove();
      };
    },
  };
}
