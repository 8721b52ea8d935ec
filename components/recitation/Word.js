import {StyleSheet} from 'react-native';

import {joinWords} from '../../logic/memorization/splitWords';
import AppText from '../text/AppText';
import WavyUnderline from './WavyUnderline';

/** `state` is `'revealed'`, `'hidden'` or `'missed'`, which underlines the parent view. */
export default function Word({word, variant, state = 'revealed'}) {
  return (
    <>
      <AppText
        variant={variant}
        color={state === 'missed' ? 'danger' : 'text'}
        selectable={false}
        style={[styles.text, state === 'hidden' && styles.hidden]}>
        {joinWords([word])}
      </AppText>
      {state === 'missed' && <WavyUnderline />}
    </>
  );
}

const styles = StyleSheet.create({
  // An opacity of 0 forms a stacking context. zIndex keeps it when the word is revealed.
  text: {maxWidth: '100%', paddingVertical: 3, zIndex: 0},
  hidden: {opacity: 0},
});
