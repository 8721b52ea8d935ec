import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import ProgressRing from '../../components/layout/ProgressRing';
import SkeletonLines from '../../components/layout/SkeletonLines';
import {SPACING} from '../../styles/spacing';

const CARD_COUNT = 3;

export default function PeopleSkeleton() {
  return (
    <View style={styles.column}>
      <SkeletonLines lineCount={2} />
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} aria-hidden style={styles.column}>
          <View style={styles.person}>
            <ProgressRing progress={0} />
            <View style={styles.name}>
              <SkeletonLines lineCount={1} />
            </View>
          </View>
          <SkeletonLines lineCount={2} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.md},
  person: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  name: {flex: 1},
});
