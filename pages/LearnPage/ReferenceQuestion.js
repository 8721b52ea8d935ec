import {useState} from 'react';

import Card from '../../components/cards/Card';
import TextField from '../../components/inputs/TextField';
import ButtonRow from '../../components/recitation/ButtonRow';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import {ANSWER_INPUT_PROPS} from '../../components/recitation/answerInputProps';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {findReferenceMistake} from '../../logic/memorization/findReferenceMistake';
import {STEP_COUNT} from '../../logic/memorization/lessons';
import LearnStepHeading from './LearnStepHeading';

export default function ReferenceQuestion({memoryVerse, onFinish}) {
  const [typedText, setTypedText] = useState('');
  const [mistake, setMistake] = useState(null);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(isRevealed && memoryVerse.reference);

  function changeText(text) {
    setTypedText(text);
    setMistake(null);
  }

  async function checkReference() {
    const nextMistake = findReferenceMistake(memoryVerse, typedText);
    setMistake(nextMistake);
    if (!nextMistake) {
      await onFinish();
    }
  }

  const buttons = isRevealed
    ? [{label: translate('actions.continue'), onPress: onFinish}]
    : [
        {
          variant: 'soft',
          label: translate('recitation.reveal'),
          onPress: () => setIsRevealed(true),
        },
        {label: translate('recitation.check'), onPress: checkReference},
      ];

  return (
    <ExerciseLayout fitsContent actions={<ButtonRow buttons={buttons} />}>
      <LearnStepHeading
        step={STEP_COUNT}
        title={translate('learnPage.reference.title')}
      />
      {isRevealed ? (
        <Card>
          <AppText variant="headline" color="accent" align="center">
            {memoryVerse.reference}
          </AppText>
        </Card>
      ) : (
        <TextField
          {...ANSWER_INPUT_PROPS}
          autoFocus
          label={translate('learnPage.reference.label')}
          value={typedText}
          error={
            mistake && translate(`learnPage.reference.mistakes.${mistake}`)
          }
          onChangeText={changeText}
          onSubmitEditing={checkReference}
          returnKeyType="done"
          submitBehavior="submit"
        />
      )}
    </ExerciseLayout>
  );
}
