import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import IconButton from '../../components/buttons/IconButton';
import PageHeader from '../../components/layout/PageHeader';
import StepProgress from '../../components/layout/StepProgress';
import {translate} from '../../logic/localization/translate';
import {
  STEP_COUNT,
  getLessonStart,
  getNextPosition,
  getPreviousPosition,
} from '../../logic/memorization/lessons';
import FirstLetterStep from './FirstLetterStep';
import HideStep from './HideStep';
import LearnStepHeading from './LearnStepHeading';
import LessonPicker from './LessonPicker';
import ReadStep from './ReadStep';
import RecallStep from './RecallStep';
import ReferenceQuestion from './ReferenceQuestion';
import TileStep from './TileStep';
import {usePlayback} from './usePlayback';

const STEP_COMPONENTS = [
  ReadStep,
  HideStep,
  TileStep,
  FirstLetterStep,
  RecallStep,
];

export default function LearnStep({
  memoryVerse,
  lessons,
  position,
  onChangePosition,
  onMemorize,
}) {
  const navigation = useNavigation();
  const {step, lessonIndex} = position;
  const lesson = lessons[lessonIndex];
  const playback = usePlayback(lesson.text, memoryVerse.translation);
  const [isAskingReference, setIsAskingReference] = useState(false);

  const StepComponent = STEP_COMPONENTS[step - 1];
  const previousPosition = getPreviousPosition(lessons, position);
  const nextPosition = getNextPosition(lessons, position);
  const goToNextStep = () => onChangePosition(nextPosition);
  const progressProps = {step, stepCount: STEP_COUNT};

  const header = (
    <>
      {lessons.length > 1 && (
        <LessonPicker
          lessons={lessons}
          lessonIndex={lessonIndex}
          onChange={index => onChangePosition(getLessonStart(lessons, index))}
        />
      )}
      <LearnStepHeading
        step={step}
        title={translate(`learnPage.steps.${step}`)}
        onBack={previousPosition && (() => onChangePosition(previousPosition))}
        onSkip={nextPosition ? goToNextStep : navigation.goBack}
      />
    </>
  );

  // Step 1 has its own controls, and in the recall the voice would give the answer.
  const hasListenButton = playback.isAllowed && step > 1 && step < STEP_COUNT;
  // The last step ends by asking for the reference, so the title omits it.
  const title = nextPosition
    ? memoryVerse.reference
    : translate('learnPage.title');

  return (
    <>
      <PageHeader isModal title={title}>
        {hasListenButton && (
          <IconButton variant="text" {...playback.buttonProps} />
        )}
      </PageHeader>
      {isAskingReference ? (
        <>
          <StepProgress {...progressProps} progress={1} />
          <ReferenceQuestion memoryVerse={memoryVerse} onFinish={onMemorize} />
        </>
      ) : (
        <StepComponent
          verseId={memoryVerse.id}
          lesson={lesson}
          playback={playback}
          header={header}
          progressProps={progressProps}
          onFinish={
            nextPosition ? goToNextStep : () => setIsAskingReference(true)
          }
        />
      )}
    </>
  );
}
