import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';

import {useAction} from '../../components/popups/useAction';
import {useServices} from '../../data/AppContext';
import {useAppStateChange} from '../../data/useAppStateChange';
import {translate} from '../../logic/localization/translate';
import {splitPhrases} from '../../logic/memorization/splitPassage';

/** Speaks `text` a phrase at a time. `phraseIndex` is null while it is silent. */
export function usePlayback(text, translationId) {
  const {speech, bibleSources} = useServices();
  const runAction = useAction();
  const phrases = useMemo(() => splitPhrases(text), [text]);
  const [isRepeating, setIsRepeating] = useState(false);
  // Counts on through repeats, so that a single phrase is spoken again too.
  const [utteranceIndex, setUtteranceIndex] = useState(null);
  const isPlaying = utteranceIndex !== null;
  const stopPlayback = useCallback(() => setUtteranceIndex(null), []);

  const endUtterance = useEffectEvent((index, outcome) => {
    if (index === utteranceIndex) {
      const hasNext = isRepeating || (index + 1) % phrases.length > 0;
      setUtteranceIndex(outcome === 'finished' && hasNext ? index + 1 : null);
    }
  });

  useEffect(() => {
    async function speakPhrase() {
      let outcome;
      await runAction(async () => {
        outcome = await speech.speakText(
          phrases[utteranceIndex % phrases.length],
        );
      }, translate('learnPage.speechFailed'));
      endUtterance(utteranceIndex, outcome);
    }
    if (utteranceIndex !== null) {
      speakPhrase();
    }
  }, [phrases, runAction, speech, utteranceIndex]);

  useEffect(() => {
    if (isPlaying) {
      return () => {
        runAction(speech.stopSpeaking, translate('learnPage.speechFailed'));
      };
    }
  }, [isPlaying, runAction, speech]);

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
