import {StyleSheet} from 'react-native';

import {SPACING} from '../../styles/spacing';
import Card from '../cards/Card';

export default function ExerciseCard({style, ...cardProps}) {
  return <Card style={[styles.card, style]} {...cardProps} />;
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xl},
});
