import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinWords} from '../../logic/memorization/splitWords';
import AppText from '../text/AppText';
import WavyUnderline from './WavyUnderline';

function Word({word, variant, isMissed = false}) {
  return (
    <View style={styles.word}>
      <AppText variant={variant} color={isMissed ? 'danger' : 'text'}>
        {joinWords([word])}
      </AppText>
      {isMissed && <WavyUnderline />}
    </View>
  );
}

export default memo(Word);

const styles = StyleSheet.create({
  word: {maxWidth: '100%', paddingVertical: 3},
});
