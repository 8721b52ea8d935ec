import {useEffect} from 'react';
import {createStore, useStore} from 'zustand';

import {getZonedDate, getZonedTime} from '../../logic/dates/timeZones';
import {useStores} from '../AppContext';
import {useAppStateChange} from '../useAppStateChange';

const MILLISECONDS_PER_MINUTE = 60 * 1000;

function readClock(timeZone) {
  const now = Date.now();
  return {
    localDate: getZonedDate(now, timeZone),
    localHour: Number(getZonedTime(now, timeZone).slice(0, 2)),
  };
}

export function createClockStore({getTimeZone}) {
  return createStore(setState => ({
    ...readClock(getTimeZone()),
    updateClock: () => setState(readClock(getTimeZone())),
  }));
}

export function useLocalDate() {
  return useStore(useStores().clockStore, state => state.localDate);
}

export function useLocalHour() {
  return useStore(useStores().clockStore, state => state.localHour);
}

/** Reads the clock on foreground and at the start of each minute. */
export function useClockUpdates() {
  const {updateClock} = useStores().clockStore.getState();
  useAppStateChange('active', updateClock);

  useEffect(() => {
    let timeoutId;
    function updateAndSchedule() {
      updateClock();
      const delayMs =
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
      timeoutId = setTimeout(updateAndSchedule, delayMs);
    }
    updateAndSchedule();
    return () => clearTimeout(timeoutId);
  }, [updateClock]);
}
