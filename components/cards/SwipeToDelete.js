import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {ReduceMotion} from 'react-native-reanimated';

import {useReduceMotion} from '../../styles/motion';
import {useThemedStyles} from '../../styles/ThemeContext';
import Icon from '../text/Icon';

const ACTION_WIDTH = 88;
const NO_ANIMATION = {reduceMotion: ReduceMotion.Always};

/**
 * Calls `onDelete`, which asks for confirmation, after a swipe to the left. The
 * row closes at once, so a recycled list cell never starts open.
 */
export default function SwipeToDelete({onDelete, children}) {
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef(null);
  const isMotionReduced = useReduceMotion();

  function handleSwipe() {
    swipeableRef.current.close();
    onDelete();
  }

  function renderAction() {
    return (
      <View style={styles.action}>
        <Icon name="delete-outline" color="danger" />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      animationOptions={isMotionReduced ? NO_ANIMATION : undefined}
      childrenContainerStyle={styles.content}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={handleSwipe}>
      {children}
    </Swipeable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    action: {
      alignItems: 'center',
      backgroundColor: colors.dangerSoft,
      justifyContent: 'center',
      width: ACTION_WIDTH,
    },
    content: {backgroundColor: colors.surface},
  });
}
