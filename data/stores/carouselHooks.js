import {useMemo} from 'react';

import {getCarouselState} from '../../logic/prayer/carousel';
import {useLocalDate} from './clockStore';
import {useDeviceValue} from './deviceStore';
import {useScheduledPeople} from './prayerHooks';
import {useRecords} from './recordHooks';

/** Returns today's CarouselState, or undefined while its records load. */
export function useCarouselState() {
  const people = useScheduledPeople();
  const blessings = useRecords('blessing');
  const savedState = useDeviceValue('carouselState');
  const localDate = useLocalDate();

  return useMemo(() => {
    if (!people || !blessings) {
      return undefined;
    }
    const requests = people.flatMap(person => person.openRequests);
    const candidates = {
      requestIds: requests.map(request => request.id),
      blessingIds: blessings.map(blessing => blessing.id),
    };
    return getCarouselState(savedState, candidates, localDate);
  }, [blessings, localDate, people, savedState]);
}
