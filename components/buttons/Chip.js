import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import AppText from '../text/AppText';
import InlineIcon from '../text/InlineIcon';
import Touchable from './Touchable';

/** A 36 pt pill inside a full-size tap target. */
export default function Chip({
  label,
  icon,
  isHighlighted = false,
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const color = isHighlighted ? 'accent' : 'text';
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isHighlighted && styles.highlighted]}>
        {icon && <InlineIcon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    target: {
      justifyContent: 'center',
      maxWidth: '100%',
      paddingVertical: SPACING.xs,
    },
    pill: {
      alignItems: 'center',
      borderColor: colors.border,
      borderRadius: RADII.card,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      justifyContent: 'center',
      minHeight: 36,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
    },
    highlighted: {
      backgroundColor: colors.accentSoft,
      borderColor: colors.accentSoft,
    },
    label: {flexShrink: 1},
  });
}
