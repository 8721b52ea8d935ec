import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinWords} from '../../logic/memorization/splitWords';
import {useThemedStyles} from '../../styles/ThemeContext';
import AppText from '../text/AppText';

/** Takes the size of `word`, so that revealing it moves no other word. */
function Blank({word, variant, isCurrent = false, onLayout}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.blank, !word && styles.cursor]}>
      <AppText variant={variant} selectable={false} style={styles.text}>
        {word ? joinWords([word]) : ' '}
      </AppText>
      <View style={[styles.cover, isCurrent && styles.current]} />
    </View>
  );
}

export default memo(Blank);

function createStyles({colors}) {
  return StyleSheet.create({
    blank: {maxWidth: '100%', paddingVertical: 3},
    cursor: {width: 40},
    text: {opacity: 0},
    cover: {
      backgroundColor: colors.accentSoft,
      borderRadius: 8,
      bottom: 6,
      left: 0,
      position: 'absolute',
      right: 0,
      top: 6,
    },
    current: {borderColor: colors.accent, borderWidth: 2},
  });
}
