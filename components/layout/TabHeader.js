import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import AppText from '../text/AppText';
import Column from './Column';

/** The large title of a tab's first screen. `children` are its IconButtons. */
export default function TabHeader({title, children}) {
  return (
    <Column style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 64,
    paddingBottom: SPACING.sm,
    paddingTop: SPACING.md,
  },
  actions: {flexDirection: 'row', gap: SPACING.md},
});
