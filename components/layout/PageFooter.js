import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Column from './Column';

/** Buttons fixed below the scrolling content, clear of the home indicator. */
export default function PageFooter({onLayout, children}) {
  const styles = useThemedStyles(createStyles);
  const {bottom} = useSafeAreaInsets();
  return (
    <Column
      onLayout={onLayout}
      style={[styles.footer, {paddingBottom: bottom + SPACING.md}]}>
      {children}
    </Column>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    footer: {
      backgroundColor: colors.background,
      gap: SPACING.sm,
      paddingTop: SPACING.md,
    },
  });
}
