import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import IconButton from '../buttons/IconButton';
import Icon from '../text/Icon';
import AppTextInput from './AppTextInput';

export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={22} color="textMuted" />
      <AppTextInput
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
    input: {flex: 1},
  });
}
