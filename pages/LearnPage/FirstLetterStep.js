import FirstLetterExercise from '../../components/recitation/FirstLetterExercise';
import LessonResult from './LessonResult';
import {useLessonGrade} from './useLessonGrade';

export default function FirstLetterStep({
  verseId,
  lesson,
  header,
  renderProgress,
  onFinish,
}) {
  const {grade, saveGrade, clearGrade} = useLessonGrade(verseId, lesson);

  if (grade) {
    return (
      <>
        {renderProgress(1)}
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
      renderProgress={renderProgress}
      onComplete={saveGrade}
    />
  );
}
