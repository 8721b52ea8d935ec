import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColumnPadding} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

/** The margins and keyboard behavior of a page's scroll view or list. */
export function useScrollProps(contentStyle) {
  const paddingHorizontal = useColumnPadding();
  const {bottom} = useSafeAreaInsets();
  return useMemo(
    () => ({
      keyboardDismissMode: 'interactive',
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: {
        paddingBottom: bottom + SPACING.xxl,
        paddingHorizontal,
        paddingTop: SPACING.xs,
        ...contentStyle,
      },
    }),
    [bottom, contentStyle, paddingHorizontal],
  );
}
