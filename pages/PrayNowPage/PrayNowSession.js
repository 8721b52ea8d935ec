import {useEffect, useEffectEvent} from 'react';

import PrayerCelebration from '../PrayerPage/PrayerCelebration';
import PrayNowStep from './PrayNowStep';
import {usePrayNowSession} from './usePrayNowSession';

/** Shows today's people one at a time, and calls `onFinish` after the last. */
export default function PrayNowSession({onFinish}) {
  const session = usePrayNowSession();
  const finishSession = useEffectEvent(onFinish);
  const isFinished = session?.isFinished;

  useEffect(() => {
    if (isFinished) {
      finishSession();
    }
  }, [isFinished]);

  return (
    <>
      {session?.person && (
        <PrayNowStep key={session.person.id} session={session} />
      )}
      <PrayerCelebration />
    </>
  );
}
