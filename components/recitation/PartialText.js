import {useMemo} from 'react';

import {translate} from '../../logic/localization/translate';
import {groupSentences} from '../../logic/memorization/splitPassage';
import {joinWords} from '../../logic/memorization/splitWords';
import Blank from './Blank';
import Word from './Word';
import WordRow, {getWordVariant} from './WordRow';

/** Returns the sentence at `position` and the one before it. */
function getVisibleWords(sentences, position) {
  const index = sentences.findLastIndex(([word]) => word?.index <= position);
  return sentences.slice(Math.max(0, index - 1), index + 1).flat();
}

/**
 * Shows `words` up to `position`, then a cursor. It draws two sentences at
 * most, so a keystroke costs the same in a passage of any length.
 */
export default function PartialText({
  words,
  position,
  missedPositions = [],
  showsBlanks,
  onCursorLayout,
}) {
  const sentences = useMemo(() => groupSentences(words), [words]);
  const visibleWords = getVisibleWords(sentences, position);
  const revealedWords = visibleWords.filter(word => word.index < position);
  const hiddenWords = visibleWords.filter(word => word.index > position);
  const variant = getWordVariant(words.length);

  return (
    <WordRow
      accessible
      // Without blanks the row ends at the cursor, and changes only once a line.
      onLayout={showsBlanks ? undefined : onCursorLayout}
      role="group"
      aria-label={
        joinWords(revealedWords) || translate('recitation.noWordsYet')
      }>
      {revealedWords.map(word => (
        <Word
          key={word.index}
          word={word}
          variant={variant}
          isMissed={missedPositions.includes(word.index)}
        />
      ))}
      {position < words.length && (
        <Blank
          isCurrent
          word={showsBlanks ? words[position] : null}
          variant={variant}
          onLayout={showsBlanks ? onCursorLayout : undefined}
        />
      )}
      {showsBlanks &&
        hiddenWords.map(word => (
          <Blank key={word.index} word={word} variant={variant} />
        ))}
    </WordRow>
  );
}
