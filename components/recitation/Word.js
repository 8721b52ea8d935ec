import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinWords} from '../../logic/memorization/splitWords';
import AppText from '../text/AppText';
import WavyUnderline from './WavyUnderline';

function Word({word, variant, isMissed = false}) {
  const text = (
    <AppText
      variant={variant}
      color={isMissed ? 'danger' : 'text'}
      style={styles.text}>
      {joinWords([word])}
    </AppText>
  );

  if (!isMissed) {
    return text;
  }
  return (
    <View style={styles.missedWord}>
      {text}
      <WavyUnderline />
    </View>
  );
}

export default memo(Word);

const styles = StyleSheet.create({
  text: {maxWidth: '100%', paddingVertical: 3},
  missedWord: {maxWidth: '100%'},
});
