import {StyleSheet} from 'react-native';

import {RADII} from '../../styles/spacing';

export function createProgressBarStyles({colors}) {
  return StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      overflow: 'hidden',
    },
    fill: {backgroundColor: colors.accent, height: 6},
    roundedFill: {borderRadius: RADII.pill},
    scaledFill: {transformOrigin: 'left'},
  });
}
