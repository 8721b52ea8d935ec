import {useState} from 'react';

import {useDailyVerse} from '../../data/queries/useDailyVerse';
import {useSetting} from '../../data/stores/settings';
import {useMemoryVerse} from '../../data/stores/verseHooks';

/** `passage` is the pinned verse, else the daily one; undefined until it loads. */
export function useTodayVerse() {
  // Set when the user accepts a built-in translation after a failed request.
  const [translationId, selectTranslation] = useState();
  const dailyQuery = useDailyVerse(translationId);
  const pinnedVerse = useMemoryVerse(useSetting('pinnedVerseId'));
  const showsDailyVerse = pinnedVerse === null;
  return {
    passage: showsDailyVerse ? dailyQuery.data : pinnedVerse,
    isPinned: Boolean(pinnedVerse),
    hasFailed: showsDailyVerse && dailyQuery.isError,
    dailyQuery,
    selectTranslation,
  };
}
