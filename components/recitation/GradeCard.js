import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {
  countWordResults,
  getPercentage,
  isPassingGrade,
} from '../../logic/memorization/grades';
import {SPACING} from '../../styles/spacing';
import AdaptiveRow from '../layout/AdaptiveRow';
import Divider from '../layout/Divider';
import ProgressRing from '../layout/ProgressRing';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import {useAnnouncement} from '../text/useAnnouncement';
import CorrectedText from './CorrectedText';
import ExerciseCard from './ExerciseCard';

const COUNTED_STATUSES = ['missed', 'wrong', 'extra', 'typo'];

function getVerdict(grade) {
  if (grade.accuracy === 1) {
    return 'perfect';
  }
  return isPassingGrade(grade) ? 'passing' : 'failing';
}

function describeMistakes(grade) {
  const counts = COUNTED_STATUSES.flatMap(status => {
    const count = countWordResults(grade, status);
    return count > 0 ? translate(`recitation.counts.${status}`, {count}) : [];
  });
  return counts.join(', ') || translate('recitation.counts.none');
}

export default function GradeCard({grade}) {
  const verdict = translate(`recitation.verdicts.${getVerdict(grade)}`, {
    percentage: getPercentage(grade),
  });
  const mistakes = describeMistakes(grade);
  useAnnouncement(`${verdict}. ${mistakes}`);

  return (
    <ExerciseCard testID="gradeCard">
      <AdaptiveRow gap={SPACING.md}>
        <ProgressRing progress={grade.accuracy}>
          <Icon name={isPassingGrade(grade) ? 'check' : 'replay'} size={22} />
        </ProgressRing>
        <View style={styles.summary}>
          <AppText variant="bodyStrong">{verdict}</AppText>
          <AppText variant="caption" color="textMuted">
            {mistakes}
          </AppText>
        </View>
      </AdaptiveRow>
      <Divider style={styles.divider} />
      <CorrectedText wordResults={grade.wordResults} />
    </ExerciseCard>
  );
}

const styles = StyleSheet.create({
  summary: {flexShrink: 1},
  divider: {marginHorizontal: 0, marginVertical: SPACING.lg},
});
