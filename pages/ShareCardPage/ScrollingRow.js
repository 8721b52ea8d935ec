import {ScrollView, StyleSheet} from 'react-native';

import {useColumnPadding} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

// Each tile pads its picture, which should align with the screen margin.
const TILE_INSET = SPACING.xs;

/** A row of tiles that scrolls from one edge of the screen to the other. */
export default function ScrollingRow(scrollViewProps) {
  const columnPadding = useColumnPadding();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, {marginHorizontal: -columnPadding}]}
      contentContainerStyle={{paddingHorizontal: columnPadding - TILE_INSET}}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0},
});
