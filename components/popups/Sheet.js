import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {MAX_COLUMN_WIDTH, RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import IconButton from '../buttons/IconButton';
import KeyboardAvoidingArea from '../layout/KeyboardAvoidingArea';
import AppText from '../text/AppText';
import Backdrop from './Backdrop';
import {useFocusedInputScroll} from './useFocusedInputScroll';
import {useSheetGesture} from './useSheetGesture';

/** A bottom sheet. A swipe down, Close and the backdrop all call `onClose`. */
export default function Sheet({title, footer, onClose, testID, children}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const closeSheet = () => onClose();
  const {gesture, offsetStyle} = useSheetGesture(closeSheet);
  const scrollProps = useFocusedInputScroll();
  const insetStyle = {
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom,
  };

  return (
    <KeyboardAvoidingArea
      testID={testID}
      onAccessibilityEscape={closeSheet}
      style={styles.overlay}>
      <Backdrop onPress={closeSheet} />
      <Animated.View style={[styles.panel, insetStyle, offsetStyle]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText
                role="heading"
                variant={isLargeText ? 'barTitle' : 'section'}
                style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={translate('actions.close')}
                onPress={closeSheet}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...scrollProps}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingArea>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    overlay: {justifyContent: 'flex-end'},
    panel: {
      alignSelf: 'center',
      backgroundColor: colors.background,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      // In dark mode the backdrop alone does not outline the panel.
      boxShadow: `0 0 0 1px ${colors.border}`,
      flexShrink: 1,
      maxWidth: MAX_COLUMN_WIDTH,
      width: '100%',
    },
    handle: {
      alignSelf: 'center',
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      height: 5,
      marginTop: SPACING.sm,
      width: 40,
    },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    title: {flex: 1},
    content: {
      gap: SPACING.lg,
      paddingBottom: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.xs,
    },
    footer: {
      gap: SPACING.sm,
      paddingBottom: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.sm,
    },
  });
}
