import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Button from '../buttons/Button';
import AdaptiveRow from '../layout/AdaptiveRow';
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
  useAnnouncement(isError ? message : null);
  return (
    <View style={[styles.notice, isError && styles.error, style]}>
      <AdaptiveRow>
        <Icon name={icon} size={20} color={isError ? 'danger' : 'accent'} />
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </AdaptiveRow>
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
    message: {flexShrink: 1},
  });
}
