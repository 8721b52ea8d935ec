import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import {useIsNarrow} from '../layout/useIsNarrow';
import AppText from '../text/AppText';

/** `options` is `[{value, label}]`. */
export default function SegmentedControl({options, value, onChange, style}) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const widthStyle = useIsNarrow() ? styles.labelWidth : styles.equalWidth;
  return (
    <View
      role="radiogroup"
      style={[styles.track, !isLargeText && styles.row, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && widthStyle]}>
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({colors, isDark}) {
  // The thumb is lighter than the track in both color schemes.
  const trackColor = isDark ? colors.surface : colors.accentSoft;
  const thumbColor = isDark ? colors.border : colors.surface;
  return StyleSheet.create({
    track: {backgroundColor: trackColor, borderRadius: RADII.medium},
    row: {flexDirection: 'row'},
    segment: {padding: 3},
    equalWidth: {flex: 1},
    labelWidth: {flexGrow: 1, flexShrink: 1},
    thumb: {
      borderRadius: RADII.medium - 3,
      flexGrow: 1,
      justifyContent: 'center',
      padding: SPACING.xs,
    },
    selected: {
      backgroundColor: thumbColor,
      boxShadow: '0 1px 3px #00000026',
    },
  });
}
