import {createRef, useEffect, useMemo} from 'react';

import {translate} from '../../logic/localization/translate';
import {groupSentences} from '../../logic/memorization/splitPassage';
import {joinWords} from '../../logic/memorization/splitWords';
import {useDeferredPosition} from './attemptStore';
import AttemptWord from './AttemptWord';
import WordRow, {getWordVariant} from './WordRow';

/** Returns the words of the sentence at `position` and of the one before it. */
function getNearbyWords(sentences, position) {
  const index = sentences.findLastIndex(([word]) => word?.index <= position);
  return sentences.slice(Math.max(0, index - 1), index + 1).flat();
}

/**
 * Shows `words` up to the position in `attemptStore`, then a cursor. It draws
 * two sentences at most, so a key costs the same in a passage of any length.
 */
export default function PartialText({
  words,
  attemptStore,
  showsBlanks,
  onCursorMove,
}) {
  const position = useDeferredPosition(attemptStore);
  const sentences = useMemo(() => groupSentences(words), [words]);
  const wordRefs = useMemo(() => words.map(() => createRef()), [words]);
  const nearbyWords = getNearbyWords(sentences, position);
  const revealedWords = nearbyWords.filter(word => word.index < position);
  // The next key reveals the current word and moves the cursor to the one after it.
  const mountedWords = showsBlanks
    ? nearbyWords
    : nearbyWords.filter(word => word.index <= position + 1);

  useEffect(() => {
    wordRefs[position]?.current.measure((x, y, width, height) =>
      onCursorMove({y, height}),
    );
  }, [onCursorMove, position, wordRefs]);

  return (
    <WordRow
      accessible
      role="group"
      aria-label={
        joinWords(revealedWords) || translate('recitation.noWordsYet')
      }>
      {mountedWords.map(word => (
        <AttemptWord
          key={word.index}
          ref={wordRefs[word.index]}
          word={word}
          variant={getWordVariant(words.length)}
          attemptStore={attemptStore}
          showsBlank={showsBlanks}
        />
      ))}
    </WordRow>
  );
}
