import {View} from 'react-native';

import {useThemedStyles} from '../../styles/ThemeContext';
import {createProgressBarStyles} from './progressBarStyles';

/** A ProgressBar for values that change on every key: no animation and no layout. */
export default function StaticProgressBar({progress, style}) {
  const styles = useThemedStyles(createProgressBarStyles);
  return (
    <View style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          styles.scaledFill,
          {transform: [{scaleX: progress}]},
        ]}
      />
    </View>
  );
}
