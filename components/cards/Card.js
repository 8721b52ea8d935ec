import {StyleSheet, View} from 'react-native';

import {createCardShadow} from '../../styles/shadows';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';

/** `variant` is `surface`, `soft` or `accent`. With `onPress` it is a button. */
export default function Card({variant = 'surface', style, ...containerProps}) {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], style]}
      {...containerProps}
    />
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    card: {borderRadius: RADII.card, padding: SPACING.lg},
    surface: {backgroundColor: colors.surface, ...createCardShadow(colors)},
    soft: {backgroundColor: colors.accentSoft},
    accent: {backgroundColor: colors.accent, ...createCardShadow(colors)},
  });
}
