import {StyleSheet, View} from 'react-native';

import CheckCircle from '../../components/inputs/CheckCircle';
import ProgressRing from '../../components/layout/ProgressRing';
import {useThemedStyles} from '../../styles/ThemeContext';

const SIZE = 28;

/** A checkmark for a memorized verse, else a ring filled to `progress`. */
export default function VerseIndicator({isMemorized, progress = 0}) {
  const styles = useThemedStyles(createStyles);

  if (isMemorized) {
    return <CheckCircle isChecked testID="versesPage.checkmark" />;
  }
  if (progress > 0) {
    return <ProgressRing progress={progress} size={SIZE} />;
  }
  return <View style={styles.emptyRing} />;
}

function createStyles({colors}) {
  return StyleSheet.create({
    emptyRing: {
      borderColor: colors.accent,
      borderRadius: SIZE / 2,
      borderWidth: 3,
      height: SIZE,
      opacity: 0.3,
      width: SIZE,
    },
  });
}
