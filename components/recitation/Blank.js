import {StyleSheet, View} from 'react-native';

import Word from './Word';
import WordCover from './WordCover';

/** Takes the size of `word`, so that revealing it moves no other word. */
export default function Blank({word, variant}) {
  return (
    <View aria-hidden style={styles.blank}>
      <Word word={word} variant={variant} state="hidden" />
      <WordCover hasWordWidth state="blank" />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {maxWidth: '100%'},
});
