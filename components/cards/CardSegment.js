import {StyleSheet, View} from 'react-native';

import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Divider from '../layout/Divider';

/** One row of a virtualized list whose rows together look like one card. */
export default function CardSegment({isFirst, isLast, style, children}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    segment: {backgroundColor: colors.surface, overflow: 'hidden'},
    first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
    last: {
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
  });
}
