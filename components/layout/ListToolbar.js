import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import Button from '../buttons/Button';

/** The row above a list: `children`, then a text Button with `buttonProps`. */
export default function ListToolbar({buttonProps, style, children}) {
  return (
    <View style={[styles.row, style]}>
      {children}
      {buttonProps && (
        <Button
          isCompact
          variant="text"
          style={styles.button}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  button: {gap: SPACING.xs, maxWidth: '100%', paddingHorizontal: 0},
});
