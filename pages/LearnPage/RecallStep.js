import StepProgress from '../../components/layout/StepProgress';
import {isPassingGrade} from '../../logic/memorization/grades';
import {useInputMode} from '../PracticePage/useInputMode';
import LessonResult from './LessonResult';
import {useLessonGrade} from './useLessonGrade';

// Reciting aloud gives no grade, and this step needs one.
const GRADED_INPUT_MODES = ['firstLetters', 'wholeWords'];

export default function RecallStep({
  verseId,
  lesson,
  header,
  progressProps,
  onFinish,
}) {
  const {grade, saveGrade, clearGrade} = useLessonGrade(verseId, lesson);
  const {Exercise, draftRef, inputModeControl} =
    useInputMode(GRADED_INPUT_MODES);
  const isPassed = grade !== null && isPassingGrade(grade);

  return (
    <>
      <StepProgress {...progressProps} progress={isPassed ? 1 : 0} />
      {grade ? (
        <LessonResult
          header={header}
          grade={grade}
          onRetry={clearGrade}
          onContinue={isPassed ? onFinish : null}
        />
      ) : (
        <Exercise
          draftRef={draftRef}
          text={lesson.text}
          header={
            <>
              {header}
              {inputModeControl}
            </>
          }
          onComplete={saveGrade}
        />
      )}
    </>
  );
}
