import {StyleSheet, View} from 'react-native';

import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import Scene from '../scenes/Scene';
import AppText from '../text/AppText';

export default function ThemeSwatch({
  theme,
  isSelected,
  showsName = true,
  aspectRatio = 1.05,
  onPress,
  style,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={theme.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={style}>
      <View style={[styles.ring, isSelected && styles.selected]}>
        <Scene theme={theme} style={[styles.scene, {aspectRatio}]} />
      </View>
      {showsName && (
        <AppText
          variant="smallLabel"
          align="center"
          color={isSelected ? 'accent' : 'textMuted'}>
          {theme.name}
        </AppText>
      )}
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    ring: {
      borderColor: colors.transparent,
      borderRadius: RADII.medium + 4,
      borderWidth: 2,
      marginBottom: 2,
      padding: 2,
    },
    selected: {borderColor: colors.accent},
    scene: {borderRadius: RADII.medium},
  });
}
