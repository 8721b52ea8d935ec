import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import {SPACING} from '../../styles/spacing';

/** `options` is `[{label, icon?}]`. */
export default function ChipSelector({options, selectedIndex, onSelect}) {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map((option, index) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          isHighlighted={index === selectedIndex}
          icon={index === selectedIndex ? 'check' : option.icon}
          label={option.label}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap'},
});
