import {StyleSheet, View} from 'react-native';

import {useThemedStyles} from '../../styles/ThemeContext';

/** The shape over a hidden Word. `state` is `'blank'`, `'current'` or `'hidden'`. */
export default function WordCover({state, hasWordWidth}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.cover,
        hasWordWidth ? styles.wordWidth : styles.cursorWidth,
        styles[state],
      ]}
    />
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    cover: {
      backgroundColor: colors.accentSoft,
      borderRadius: 8,
      borderWidth: 2,
      bottom: 6,
      left: 0,
      position: 'absolute',
      top: 6,
    },
    wordWidth: {right: 0},
    cursorWidth: {width: 4},
    blank: {borderColor: colors.accentSoft},
    current: {borderColor: colors.accent},
    hidden: {opacity: 0},
  });
}
