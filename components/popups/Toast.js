import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_COLUMN_WIDTH, RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Button from '../buttons/Button';
import AdaptiveRow from '../layout/AdaptiveRow';
import AppText from '../text/AppText';
import {useAnnouncement} from '../text/useAnnouncement';
import {useTimeout} from './useTimeout';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
// Clears the tab bar and a footer button, whose label grows with the text size.
const BOTTOM_OFFSET = 60;
const LABEL_HEIGHT = 24;

export default function Toast({message, action, isError = false, onClose}) {
  const styles = useThemedStyles(createStyles);
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  useAnnouncement(message);
  useTimeout(onClose, action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS);

  function runToastAction() {
    onClose();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      style={[
        styles.position,
        {bottom: bottom + BOTTOM_OFFSET + LABEL_HEIGHT * fontScale},
        !action && styles.inert,
      ]}>
      <View role="alert" style={[styles.toast, isError && styles.error]}>
        <AdaptiveRow>
          <AppText variant="label" color="background" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              isCompact
              variant="surface"
              label={action.label}
              onPress={runToastAction}
            />
          )}
        </AdaptiveRow>
      </View>
    </KeyboardStickyView>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    position: {alignSelf: 'center', maxWidth: '90%', position: 'absolute'},
    inert: {pointerEvents: 'none'},
    toast: {
      backgroundColor: colors.text,
      borderRadius: RADII.sheet,
      maxWidth: MAX_COLUMN_WIDTH,
      padding: 6,
    },
    error: {backgroundColor: colors.danger},
    message: {
      flexShrink: 1,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
  });
}
