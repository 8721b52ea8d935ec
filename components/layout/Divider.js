import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

export default function Divider({style}) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.divider, style]} />;
}

function createStyles({colors}) {
  return StyleSheet.create({
    divider: {
      backgroundColor: colors.border,
      height: 1,
      marginHorizontal: SPACING.lg,
    },
  });
}
