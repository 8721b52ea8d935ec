import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

const MAX_HERO_WORD_COUNT = 14;

export function getWordVariant(wordCount) {
  return wordCount <= MAX_HERO_WORD_COUNT ? 'hero' : 'heroLong';
}

/** Wraps Words and Blanks like a paragraph. */
export default function WordRow(viewProps) {
  const columnGap = useIsLargeText() ? SPACING.md : 6;
  return <View style={[styles.row, {columnGap}]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap'},
});
