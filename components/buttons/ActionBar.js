import {StyleSheet} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import Card from '../cards/Card';
import AppText from '../text/AppText';
import InlineIcon from '../text/InlineIcon';
import Touchable from './Touchable';

/** A card of labelled icon buttons. `actions` is `[{icon, label, onPress}]`. */
export default function ActionBar({actions, disabled, style}) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.bar, !isLargeText && styles.row, style]}>
      {actions.map(({icon, label, onPress}, index) => (
        <Touchable
          key={index}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={isLargeText ? styles.stackedAction : styles.action}>
          <InlineIcon name={icon} size={24} />
          <AppText
            variant="smallLabel"
            align={isLargeText ? 'left' : 'center'}
            style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {padding: SPACING.sm},
  row: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
  action: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  stackedAction: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  label: {flexShrink: 1},
});
