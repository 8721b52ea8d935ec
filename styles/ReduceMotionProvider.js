import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {ReduceMotionContext} from './motion';

export default function ReduceMotionProvider({children}) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReduceMotionContext value={isMotionReduced}>
      {children}
    </ReduceMotionContext>
  );
}
