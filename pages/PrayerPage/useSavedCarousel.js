import {useEffect} from 'react';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {useCarouselState} from '../../data/stores/carouselHooks';
import {saveCarouselState} from '../../data/stores/prayerActions';

/** Returns today's CarouselState, and keeps its ids and index on the device. */
export function useSavedCarousel() {
  const stores = useStores();
  const runAction = useAction();
  const carouselState = useCarouselState();
  // A failed save restores the previous state, which recomputes an equal
  // carouselState. Depending on its value keeps that from retrying forever.
  const serializedState = JSON.stringify(carouselState);

  useEffect(() => {
    if (serializedState) {
      runAction(() => saveCarouselState(stores, JSON.parse(serializedState)));
    }
  }, [runAction, serializedState, stores]);

  function saveIndex(index) {
    runAction(() => saveCarouselState(stores, {...carouselState, index}));
  }

  return {carouselState, saveIndex};
}
