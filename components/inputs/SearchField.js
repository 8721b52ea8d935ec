import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import IconButton from '../buttons/IconButton';
import Icon from '../text/Icon';
import AppTextInput from './AppTextInput';

// The field has one line, so a longer value grows less with the system text size.
const MAX_SHORT_VALUE_LENGTH = 14;

export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const hasIcon = !isLargeText || value === '';
  return (
    <View style={[styles.field, style]}>
      {hasIcon && <Icon name="search" size={22} color="textMuted" />}
      <AppTextInput
        variant={value.length > MAX_SHORT_VALUE_LENGTH ? 'queryLong' : 'query'}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={isLargeText ? translate('actions.search') : label}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="muted"
          label={translate('inputs.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: 26,
      borderWidth: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      minHeight: 52,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xs,
    },
    // Android pads a TextInput by default.
    input: {flex: 1, paddingHorizontal: 0},
  });
}
