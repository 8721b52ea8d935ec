import Notice from '../../components/cards/Notice';
import ButtonRow from '../../components/recitation/ButtonRow';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import GradeCard from '../../components/recitation/GradeCard';
import {translate} from '../../logic/localization/translate';
import {PASSING_PERCENTAGE} from '../../logic/memorization/grades';

/** `onContinue` is null while the grade is too low to go on. */
export default function LessonResult({header, grade, onRetry, onContinue}) {
  const retryButton = {label: translate('actions.tryAgain'), onPress: onRetry};
  const buttons = onContinue
    ? [
        {...retryButton, variant: 'soft'},
        {label: translate('actions.continue'), onPress: onContinue},
      ]
    : [retryButton];

  return (
    <ExerciseLayout actions={<ButtonRow buttons={buttons} />}>
      {header}
      <GradeCard grade={grade} />
      {!onContinue && (
        <Notice
          message={translate('learnPage.passMark', {
            percentage: PASSING_PERCENTAGE,
          })}
        />
      )}
    </ExerciseLayout>
  );
}
