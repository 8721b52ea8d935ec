import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Button from '../buttons/Button';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import {useAnnouncement} from '../text/useAnnouncement';

/** An inline note or error. `action` holds the props of an optional Button. */
export default function Notice({
  message,
  isError = false,
  icon = isError ? 'error-outline' : 'info-outline',
  action,
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  useAnnouncement(isError ? message : null);
  return (
    <View style={[styles.notice, isError && styles.error, style]}>
      <View style={styles.row}>
        {!isLargeText && (
          <Icon name={icon} size={20} color={isError ? 'danger' : 'accent'} />
        )}
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button isCompact variant="surface" {...action} />}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    notice: {
      backgroundColor: colors.accentSoft,
      borderRadius: RADII.medium,
      gap: SPACING.md,
      padding: SPACING.md,
    },
    error: {backgroundColor: colors.dangerSoft},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    message: {flexShrink: 1},
  });
}
