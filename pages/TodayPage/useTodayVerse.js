import {useState} from 'react';

import {useDailyVerse} from '../../data/queries/useDailyVerse';
import {useLocalDate} from '../../data/stores/clockStore';
import {useSetting} from '../../data/stores/settings';
import {useMemoryVerse} from '../../data/stores/verseHooks';

/**
 * The built-in translation that the user accepted after a failed request. It
 * lasts until the date or the translation setting changes.
 */
function useFallbackTranslation() {
  const requestKey = `${useLocalDate()}:${useSetting('translation')}`;
  const [fallback, setFallback] = useState({});
  return [
    fallback.requestKey === requestKey ? fallback.translationId : undefined,
    translationId => setFallback({requestKey, translationId}),
  ];
}

/** `passage` is the pinned verse, else the daily one; undefined until it loads. */
export function useTodayVerse() {
  const [translationId, selectTranslation] = useFallbackTranslation();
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
