import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import {useThemedStyles} from '../../styles/ThemeContext';
import {createCardShadow} from '../../styles/shadows';
import {RADII, SPACING} from '../../styles/spacing';

/** A used tile leaves an empty slot, so that the others stay under the thumb. */
export default function WordTile({text, isUsed, isWrong, onPress}) {
  const styles = useThemedStyles(createStyles);
  const label = (
    <AppText
      variant="heroLong"
      color={isWrong ? 'danger' : 'text'}
      style={isUsed && styles.usedLabel}>
      {text}
    </AppText>
  );

  if (isUsed) {
    return (
      <View aria-hidden style={[styles.tile, styles.slot]}>
        {label}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={text}
      onPress={onPress}
      style={[styles.tile, isWrong ? styles.wrong : styles.available]}>
      {label}
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    tile: {
      alignItems: 'center',
      borderColor: colors.border,
      borderRadius: RADII.medium,
      borderWidth: 1.5,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: 52,
      minWidth: 56,
      paddingHorizontal: SPACING.lg,
    },
    available: {backgroundColor: colors.surface, ...createCardShadow(colors)},
    wrong: {backgroundColor: colors.dangerSoft, borderColor: colors.danger},
    slot: {borderStyle: 'dashed'},
    usedLabel: {opacity: 0},
  });
}
