import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '../../styles/spacing';

/** A row of chips that scrolls sideways, through the screen margins. */
export default function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, marginHorizontal: -SPACING.xl},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.xl},
});
