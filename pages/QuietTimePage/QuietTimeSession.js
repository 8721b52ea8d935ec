import {useRef, useState} from 'react';

import HeaderButton from '../../components/buttons/HeaderButton';
import PageHeader from '../../components/layout/PageHeader';
import StepProgress from '../../components/layout/StepProgress';
import {useAction} from '../../components/popups/useAction';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useStores} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {
  advancePosition,
  getOpeningPosition,
  getRemainingSteps,
} from '../../logic/quietTime/quietTimeSteps';
import JournalEditor from '../JournalEditorPage/JournalEditor';
import PracticeSession from '../PracticePage/PracticeSession';
import PrayNowSession from '../PrayNowPage/PrayNowSession';
import ClosingStep from './ClosingStep';
import VerseStep from './VerseStep';

export default function QuietTimeSession({localDate, dueVerses, workload}) {
  const {deviceStore} = useStores();
  const runAction = useAction();
  const editorRef = useRef(null);
  const [position, setPosition] = useState(() =>
    getOpeningPosition(deviceStore.getValue('quietTime'), localDate, workload),
  );
  const {step, stepNumber} = position;
  const title = translate(`quietTimePage.steps.${step}`);
  // The closing screen has no bar of its own.
  const stepCount = stepNumber + getRemainingSteps(step, workload).length - 1;
  useAnnouncement(title);

  function advanceStep() {
    const nextPosition = advancePosition(position, workload);
    setPosition(nextPosition);
    runAction(() => deviceStore.saveValue('quietTime', nextPosition));
  }

  async function leaveStep() {
    const canLeave = (await editorRef.current?.finishEditing()) ?? true;
    if (canLeave) {
      advanceStep();
    }
  }

  return (
    <>
      <PageHeader isModal title={title}>
        {step !== 'verse' && step !== 'closing' && (
          <HeaderButton
            label={translate('actions.next')}
            aria-label={translate('quietTimePage.nextStep')}
            onPress={leaveStep}
          />
        )}
      </PageHeader>
      <StepProgress
        step={Math.min(stepNumber, stepCount)}
        stepCount={stepCount}
        progress={1}
      />
      {step === 'verse' && <VerseStep onFinish={advanceStep} />}
      {step === 'review' && (
        <PracticeSession initialVerses={dueVerses} onFinish={advanceStep} />
      )}
      {step === 'prayer' && <PrayNowSession onFinish={advanceStep} />}
      {step === 'journal' && (
        <JournalEditor ref={editorRef} localDate={localDate} />
      )}
      {step === 'closing' && <ClosingStep localDate={localDate} />}
    </>
  );
}
