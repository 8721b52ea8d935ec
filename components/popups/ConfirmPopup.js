import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Button from '../buttons/Button';
import AppText from '../text/AppText';
import {useAnnouncement} from '../text/useAnnouncement';
import Backdrop from './Backdrop';

export default function ConfirmPopup({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('actions.cancel'),
  isDestructive = true,
  onClose,
}) {
  const styles = useThemedStyles(createStyles);
  const {top, bottom} = useSafeAreaInsets();
  useAnnouncement(title);
  const cancelPopup = () => onClose(false);

  return (
    <View onAccessibilityEscape={cancelPopup} style={styles.overlay}>
      <Backdrop onPress={cancelPopup} />
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.popup, {marginBottom: bottom, marginTop: top}]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="subtitle" color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button variant="plain" label={cancelLabel} onPress={cancelPopup} />
        </View>
      </View>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    overlay: {
      alignItems: 'center',
      flex: 1,
      justifyContent: 'center',
      padding: SPACING.lg,
    },
    popup: {
      backgroundColor: colors.surface,
      borderRadius: RADII.sheet,
      flexShrink: 1,
      maxWidth: 340,
      overflow: 'hidden',
      width: '100%',
    },
    content: {
      gap: SPACING.sm,
      paddingBottom: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.xxl,
    },
    actions: {
      gap: SPACING.xs,
      paddingBottom: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.sm,
    },
  });
}
