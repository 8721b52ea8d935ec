import {StyleSheet} from 'react-native';

import Column from '../../components/layout/Column';
import SkeletonLines from '../../components/layout/SkeletonLines';
import {SPACING} from '../../styles/spacing';

export default function EditorSkeleton() {
  return (
    <Column style={styles.skeleton}>
      <SkeletonLines lineCount={5} variant="reading" />
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: {flex: 1, paddingVertical: SPACING.md},
});
