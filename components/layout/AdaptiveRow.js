import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

/**
 * A row that becomes a column at large text sizes. A child fills it with
 * `flexGrow` and `flexShrink`; `flex: 1` would collapse in the column.
 */
export default function AdaptiveRow({gap = SPACING.sm, style, children}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[!isLargeText && styles.row, {gap}, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
});
