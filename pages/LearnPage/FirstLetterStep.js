import StepProgress from '../../components/layout/StepProgress';
import FirstLetterExercise from '../../components/recitation/FirstLetterExercise';
import AttemptProgress from './AttemptProgress';
import LessonResult from './LessonResult';
import {useLessonGrade} from './useLessonGrade';

export default function FirstLetterStep({
  verseId,
  lesson,
  header,
  progressProps,
  onFinish,
}) {
  const {grade, saveGrade, clearGrade} = useLessonGrade(verseId, lesson);

  if (grade) {
    return (
      <>
        <StepProgress {...progressProps} progress={1} />
        <LessonResult
          header={header}
          grade={grade}
          onRetry={clearGrade}
          onContinue={onFinish}
        />
      </>
    );
  }
  return (
    <FirstLetterExercise
      showsBlanks
      text={lesson.text}
      header={header}
      progressBar={<AttemptProgress {...progressProps} />}
      onComplete={saveGrade}
    />
  );
}
