import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsLargeText} from '../../styles/layoutHooks';
import {TIMINGS, useAnimatedNumber, useReduceMotion} from '../../styles/motion';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import {useAnnouncement} from '../text/useAnnouncement';
import Confetti from './Confetti';
import {useTimeout} from './useTimeout';

const DURATION_MS = 2400;
const BADGE_WIDTH = 232;

export default function Celebration({message, isSmall = false, onClose}) {
  const styles = useThemedStyles(createStyles);
  const width = BADGE_WIDTH * useWindowDimensions().fontScale;
  const {top} = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReduceMotion();
  const scale = useAnimatedNumber(1, {
    initialValue: 0.6,
    timing: TIMINGS.overshoot,
  });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  useAnnouncement(message);
  useTimeout(onClose, DURATION_MS);

  return (
    <View testID="celebration" style={styles.overlay}>
      {!isMotionReduced && <Confetti isSmall={isSmall} />}
      <Animated.View
        style={[
          styles.badge,
          {width},
          // With large text, a centered badge would cover the toast.
          isLargeText && [styles.topBadge, {top: top + SPACING.sm}],
          scaleStyle,
        ]}>
        <View testID="celebration.checkmark" style={styles.checkmark}>
          <Icon name="check" size={36} color="onAccent" />
        </View>
        <AppText variant="section" align="center">
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

function createStyles({colors, isDark}) {
  return StyleSheet.create({
    overlay: {
      alignItems: 'center',
      inset: 0,
      justifyContent: 'center',
      overflow: 'hidden',
      pointerEvents: 'none',
      position: 'absolute',
    },
    badge: {
      backgroundColor: colors.surface,
      // A shadow does not separate the badge from dark cards.
      borderColor: isDark ? colors.accent : colors.border,
      borderRadius: RADII.sheet,
      borderWidth: 1,
      boxShadow: `0 12px 48px ${colors.backdrop}`,
      gap: SPACING.md,
      maxWidth: '92%',
      padding: SPACING.xxl,
    },
    topBadge: {position: 'absolute'},
    checkmark: {
      alignSelf: 'center',
      backgroundColor: colors.accent,
      borderRadius: RADII.pill,
      padding: SPACING.md,
    },
  });
}
