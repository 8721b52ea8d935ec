import {StyleSheet, View} from 'react-native';

import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import AppText from '../text/AppText';

export const TILE_MARGIN = 3;
const DIGITS_WIDTH = 28;
const SURROUNDING_WIDTH = 28;

/** Returns the width of a tile that holds three digits at `fontScale`. */
export function getTileWidth(fontScale) {
  return DIGITS_WIDTH * fontScale + SURROUNDING_WIDTH;
}

/** `role` is `button` or `checkbox`. */
export default function NumberTile({
  number,
  label,
  role,
  isSelected,
  width,
  onPress,
}) {
  const styles = useThemedStyles(createStyles);
  const stateProps =
    role === 'checkbox'
      ? {'aria-checked': isSelected}
      : {'aria-selected': isSelected};
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...stateProps}
      onPress={onPress}
      style={[styles.target, {width}]}>
      <View style={[styles.tile, isSelected && styles.selected]}>
        <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
          {number}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    target: {padding: TILE_MARGIN},
    tile: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: RADII.medium,
      justifyContent: 'center',
      minHeight: 50,
    },
    selected: {backgroundColor: colors.accent},
  });
}
