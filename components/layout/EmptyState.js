import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import Scene from '../scenes/Scene';
import AppText from '../text/AppText';

// Smaller artwork keeps the first button in view on a short screen.
const MIN_HEIGHT_FOR_LARGE_ARTWORK = 700;

/** Artwork, a sentence and the next step. `children` are the Buttons. */
export default function EmptyState({title, message, artwork, children}) {
  const theme = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const archStyle =
    height / fontScale < MIN_HEIGHT_FOR_LARGE_ARTWORK
      ? styles.smallArch
      : styles.largeArch;
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {artwork ?? <Scene theme={theme} style={archStyle} />}
      </View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="subtitle" color="textMuted" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

function createArchStyle(size) {
  return {
    borderRadius: size / 8,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
    height: size,
    width: size,
  };
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: 320,
    paddingVertical: SPACING.xl,
    width: '100%',
  },
  artwork: {alignSelf: 'center', marginBottom: SPACING.lg},
  largeArch: createArchStyle(168),
  smallArch: createArchStyle(96),
  actions: {
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: SPACING.lg,
    maxWidth: '100%',
    minWidth: 250,
  },
});
