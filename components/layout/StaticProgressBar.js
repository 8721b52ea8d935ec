import {StyleSheet, View} from 'react-native';

import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

/** A ProgressBar for values that change on every key: no animation and no layout. */
export default function StaticProgressBar({progress, style}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, {transform: [{scaleX: progress}]}]} />
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      overflow: 'hidden',
    },
    fill: {backgroundColor: colors.accent, height: 6, transformOrigin: 'left'},
  });
}
