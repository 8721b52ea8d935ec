import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import Touchable from '../buttons/Touchable';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import IconTile from '../text/IconTile';

function Chevron() {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color="textMuted" />
    </View>
  );
}

const CHEVRON = <Chevron />;

/**
 * A row of a ListGroup. With `onPress` it is a button that ends in a chevron.
 * With `canStack`, large text moves `value` and `trailing` below the label.
 */
export default function ListRow({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  canStack = true,
  onPress,
  trailing = onPress && CHEVRON,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && canStack;
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  const content = (
    <>
      {icon && !isLargeText && (
        <IconTile name={icon} isDestructive={isDestructive} />
      )}
      <View style={[styles.text, isStacked && styles.stackedText]}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText
          variant="caption"
          color="textMuted"
          align={isLargeText ? 'left' : 'right'}
          style={isLargeText ? styles.text : styles.value}>
          {value}
        </AppText>
      )}
      {!(isLargeText && trailing === CHEVRON) && trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={onPress}
      style={rowStyle}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stackedRow: {
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  text: {flex: 1},
  stackedText: {flexBasis: '100%'},
  value: {maxWidth: '45%'},
  // Trims the blank sides of the glyph.
  chevron: {marginHorizontal: -SPACING.sm},
});
