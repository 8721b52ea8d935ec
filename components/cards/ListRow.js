import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import Touchable from '../buttons/Touchable';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import IconTile from '../text/IconTile';

const CHEVRON = <Icon name="chevron-right" color="textMuted" />;

/** A row of a ListGroup. With `onPress` it is a button that ends in a chevron. */
export default function ListRow({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  onPress,
  trailing = onPress && CHEVRON,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.stackedRow];
  const content = (
    <>
      {icon && !isLargeText && (
        <IconTile name={icon} isDestructive={isDestructive} />
      )}
      <View style={[styles.text, isLargeText && styles.stackedText]}>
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
});
