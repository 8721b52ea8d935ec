import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import Card from '../cards/Card';
import SkeletonLines from './SkeletonLines';

export default function SkeletonCards({cardCount = 3, lineCount}) {
  return (
    <View style={styles.cards}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <SkeletonLines lineCount={lineCount} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.md},
});
