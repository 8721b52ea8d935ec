import {ScrollView, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useStore} from 'zustand';

import {useColumnPadding} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import ReferenceChip from './ReferenceChip';

/** The entry's references. They give their space to the text during typing. */
export default function ReferenceBar({draft}) {
  const styles = useThemedStyles(createStyles);
  const references = useStore(draft, state => state.savedEntry?.insertedRefs);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingHorizontal = useColumnPadding();

  if (isKeyboardVisible || !references?.length) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.content, {paddingHorizontal}]}>
      {references.map(reference => (
        <ReferenceChip key={reference} reference={reference} />
      ))}
    </ScrollView>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    bar: {
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexGrow: 0,
      flexShrink: 0,
    },
    content: {gap: SPACING.sm, paddingVertical: SPACING.xs},
  });
}
