import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';

import {usePopups} from '../../components/popups/PopupContext';
import {useServices} from '../../data/AppContext';
import {useAppStateChange} from '../../data/useAppStateChange';
import {translate} from '../../logic/localization/translate';
import {splitPhrases} from '../../logic/memorization/splitPassage';

/** Speaks `text` a phrase at a time. `phraseIndex` is null while it is silent. */
export function usePlayback(text, translationId) {
  const {speech, bibleSources} = useServices();
  const {showToast} = usePopups();
  const phrases = useMemo(() => splitPhrases(text), [text]);
  const [isRepeating, setIsRepeating] = useState(false);
  // Counts on through repeats, so that a single phrase is spoken again too.
  const [utteranceIndex, setUtteranceIndex] = useState(null);
  const isPlaying = utteranceIndex !== null;
  const stopPlayback = useCallback(() => setUtteranceIndex(null), []);

  const endUtterance = useEffectEvent(outcome => {
    const nextIndex = utteranceIndex + 1;
    const hasNext = isRepeating || nextIndex % phrases.length > 0;
    setUtteranceIndex(outcome === 'finished' && hasNext ? nextIndex : null);
  });

  const reportFailure = useEffectEvent(() => {
    stopPlayback();
    showToast({message: translate('learnPage.speechFailed'), isError: true});
  });

  useEffect(() => {
    let isCurrent = true;
    if (utteranceIndex !== null) {
      speech
        .speakText(phrases[utteranceIndex % phrases.length])
        .then(outcome => isCurrent && endUtterance(outcome))
        .catch(() => reportFailure());
    }
    return () => {
      isCurrent = false;
    };
  }, [phrases, speech, utteranceIndex]);

  useEffect(() => {
    return () => {
      if (isPlaying) {
        speech.stopSpeaking().catch(() => reportFailure());
      }
    };
  }, [isPlaying, speech]);

  useAppStateChange('background', stopPlayback);

  return {
    phrases,
    phraseIndex: isPlaying ? utteranceIndex % phrases.length : null,
    isAllowed: !bibleSources.some(
      ({translation}) =>
        translation.id === translationId && !translation.allowsSpeech,
    ),
    isRepeating,
    toggleRepeat: () => setIsRepeating(!isRepeating),
    buttonProps: {
      icon: isPlaying ? 'stop' : 'volume-up',
      label: translate(isPlaying ? 'learnPage.stop' : 'learnPage.listen'),
      onPress: () => setUtteranceIndex(isPlaying ? null : 0),
    },
  };
}
