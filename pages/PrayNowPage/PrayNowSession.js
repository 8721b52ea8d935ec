import {useEffect, useEffectEvent} from 'react';

import PrayerCelebration from '../PrayerPage/PrayerCelebration';
import PrayNowStep from './PrayNowStep';
import {usePrayNowSession} from './usePrayNowSession';

/** Shows today's people one at a time, and calls `onFinish` after the last. */
export default function PrayNowSession({onFinish}) {
  const {isFinished, person, position, personCount, advanceSession} =
    usePrayNowSession();
  const finishSession = useEffectEvent(onFinish);

  useEffect(() => {
    if (isFinished) {
      finishSession();
    }
  }, [isFinished]);

  return (
    <>
      {person && (
        <PrayNowStep
          key={person.id}
          person={person}
          position={position}
          personCount={personCount}
          onAdvance={advanceSession}
        />
      )}
      <PrayerCelebration />
    </>
  );
}
