import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Word from './Word';
import WordCover from './WordCover';

function getWordState({position, missedPositions}, index) {
  if (index >= position) {
    return 'hidden';
  }
  return missedPositions.includes(index) ? 'missed' : 'revealed';
}

function getCoverState({position}, index, showsBlank) {
  if (index === position) {
    return 'current';
  }
  return showsBlank && index > position ? 'blank' : 'hidden';
}

function SubscribedWord({word, variant, attemptStore}) {
  const state = useStore(attemptStore, attempt =>
    getWordState(attempt, word.index),
  );
  return <Word word={word} variant={variant} state={state} />;
}

function SubscribedCover({word, attemptStore, showsBlank}) {
  const state = useStore(attemptStore, attempt =>
    getCoverState(attempt, word.index, showsBlank),
  );
  return <WordCover state={state} hasWordWidth={showsBlank} />;
}

/**
 * A word that is laid out before it is revealed. A key then restyles one text
 * and two covers, and needs no layout.
 */
function AttemptWord({ref, ...wordProps}) {
  return (
    <View ref={ref} aria-hidden style={styles.word}>
      <SubscribedWord {...wordProps} />
      <SubscribedCover {...wordProps} />
    </View>
  );
}

export default memo(AttemptWord);

const styles = StyleSheet.create({
  word: {maxWidth: '100%'},
});
