import {StyleSheet, View} from 'react-native';

import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import AppText from '../text/AppText';

export const TILE_MARGIN = 3;

/** A numbered button or, when `isChecked` is defined, a numbered checkbox. */
export default function NumberTile({number, label, isChecked, width, onPress}) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.target, {width}]}>
      <View style={[styles.tile, isChecked && styles.checked]}>
        <AppText variant="gridLabel" color={isChecked ? 'onAccent' : 'text'}>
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
    checked: {backgroundColor: colors.accent},
  });
}
