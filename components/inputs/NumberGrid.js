import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useColumnPadding} from '../../styles/layoutHooks';
import NumberTile, {getTileWidth, TILE_MARGIN} from './NumberTile';

export default function NumberGrid({
  tileRole,
  numbers,
  getLabel,
  isSelected,
  onPress,
}) {
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = width - 2 * useColumnPadding();
  const columnCount = Math.floor(gridWidth / getTileWidth(fontScale));
  // Rounded down, because a rounding error would wrap the last tile of a row.
  const tileWidth = `${Math.floor(1000 / columnCount) / 10}%`;

  return (
    <View style={styles.grid}>
      {numbers.map(number => (
        <NumberTile
          key={number}
          number={number}
          label={getLabel(number)}
          role={tileRole}
          isSelected={isSelected(number)}
          width={tileWidth}
          onPress={() => onPress(number)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -TILE_MARGIN,
  },
});
