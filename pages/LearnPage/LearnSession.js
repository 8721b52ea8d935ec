import {useMemo, useState} from 'react';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveLearnPosition} from '../../data/stores/reviewActions';
import {useLearnPosition} from '../../data/stores/reviewHooks';
import {createLessons, getLessonStart} from '../../logic/memorization/lessons';
import {useMarkMemorized} from '../VerseDetailPage/useMarkMemorized';
import LearnStep from './LearnStep';
import MemorizedScreen from './MemorizedScreen';

export default function LearnSession({memoryVerse}) {
  const stores = useStores();
  const runAction = useAction();
  const markVerse = useMarkMemorized(memoryVerse, memoryVerse.source);
  const lessons = useMemo(() => createLessons(memoryVerse), [memoryVerse]);
  const savedPosition = useLearnPosition(memoryVerse.id);
  const [isMemorized, setIsMemorized] = useState(false);

  // The lessons change if another device syncs the verse with other boundaries.
  const position = lessons[savedPosition?.lessonIndex]
    ? savedPosition
    : getLessonStart(lessons, 0);

  function changePosition(nextPosition) {
    return runAction(() =>
      saveLearnPosition(stores, memoryVerse.id, nextPosition),
    );
  }

  async function memorizeVerse() {
    if (await markVerse()) {
      setIsMemorized(true);
      await changePosition(null);
    }
  }

  if (isMemorized) {
    return <MemorizedScreen memoryVerse={memoryVerse} />;
  }
  return (
    <LearnStep
      key={`${position.lessonIndex}:${position.step}`}
      memoryVerse={memoryVerse}
      lessons={lessons}
      position={position}
      onChangePosition={changePosition}
      onMemorize={memorizeVerse}
    />
  );
}
