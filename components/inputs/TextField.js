import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {countCodePoints} from '../../logic/text/countCodePoints';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import AppText from '../text/AppText';
import {useAnnouncement} from '../text/useAnnouncement';
import AppTextInput from './AppTextInput';

const COUNTER_THRESHOLD = 0.8;

/** A labelled input. Near `characterLimit` it shows a count; it never cuts text. */
export default function TextField({
  label,
  value,
  error,
  hint,
  characterLimit = Infinity,
  style,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const characterCount = countCodePoints(value.trim());
  const note = error || hint;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(note) && (
        <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
          {note}
        </AppText>
      )}
      {characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          align="right"
          color={characterCount > characterLimit ? 'danger' : 'textMuted'}>
          {translate('inputs.characterCount', {characterCount, characterLimit})}
        </AppText>
      )}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    field: {gap: 6},
    input: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADII.medium,
      borderWidth: 1.5,
      minHeight: 52,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.md,
      paddingTop: SPACING.md,
    },
    multiline: {minHeight: 112, textAlignVertical: 'top'},
    focused: {borderColor: colors.accent},
    invalid: {borderColor: colors.danger},
  });
}
