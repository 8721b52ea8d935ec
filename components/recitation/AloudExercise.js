import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import AppText from '../text/AppText';
import IconTile from '../text/IconTile';
import ExerciseCard from './ExerciseCard';
import ExerciseLayout from './ExerciseLayout';

export default function AloudExercise({header, onReveal}) {
  return (
    <ExerciseLayout
      fitsContent
      buttonProps={{
        icon: 'visibility',
        label: translate('recitation.reveal'),
        onPress: onReveal,
      }}>
      {header}
      <ExerciseCard style={styles.card}>
        <IconTile name="record-voice-over" size={56} />
        <AppText variant="subtitle" color="textMuted" align="center">
          {translate('recitation.aloudPrompt')}
        </AppText>
      </ExerciseCard>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxxl},
});
