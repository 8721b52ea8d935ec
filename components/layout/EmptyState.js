import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import Scene from '../scenes/Scene';
import AppText from '../text/AppText';

const ARTWORK_SIZE = 168;

/** Artwork, a sentence and the next step. `children` are the Buttons. */
export default function EmptyState({title, message, artwork, children}) {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {artwork ?? <Scene theme={theme} style={styles.arch} />}
      </View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: 320,
    paddingVertical: SPACING.xxxl,
    width: '100%',
  },
  artwork: {alignSelf: 'center', marginBottom: SPACING.lg},
  arch: {
    borderRadius: RADII.card,
    borderTopLeftRadius: ARTWORK_SIZE / 2,
    borderTopRightRadius: ARTWORK_SIZE / 2,
    height: ARTWORK_SIZE,
    width: ARTWORK_SIZE,
  },
  actions: {
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: SPACING.lg,
    maxWidth: '100%',
    minWidth: 250,
  },
});
