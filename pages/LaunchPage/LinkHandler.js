import {StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useServices} from '../../data/AppContext';
import {parseLink} from '../../logic/links/parseLink';
import {useIsLocked} from '../LockPage/LockContext';

function openRoute(navigationRef, {name, params}) {
  if (name === 'Today') {
    navigationRef.dispatch(StackActions.popTo('Tabs', {screen: name}));
  } else if (name === navigationRef.getCurrentRoute()?.name) {
    // The open screen may hold an earlier day's finished practice.
    navigationRef.dispatch(StackActions.replace(name, params));
  } else {
    navigationRef.navigate(name, params);
  }
}

/** Opens links from widgets and notifications. A link waits while the app is locked. */
export default function LinkHandler({navigationRef}) {
  const {links} = useServices();
  const isLocked = useIsLocked();
  const [pendingUrl, setPendingUrl] = useState(null);

  useEffect(() => links.subscribeToLinks(setPendingUrl), [links]);

  useEffect(() => {
    if (pendingUrl !== null && !isLocked) {
      setPendingUrl(null);
      openRoute(navigationRef, parseLink(pendingUrl));
    }
  }, [isLocked, navigationRef, pendingUrl]);

  return null;
}
