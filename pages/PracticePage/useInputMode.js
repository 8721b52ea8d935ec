import {useRef} from 'react';

import SegmentedControl from '../../components/inputs/SegmentedControl';
import AloudExercise from '../../components/recitation/AloudExercise';
import FirstLetterExercise from '../../components/recitation/FirstLetterExercise';
import WholeWordExercise from '../../components/recitation/WholeWordExercise';
import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {useSaveSetting} from '../SettingsPage/useSaveSetting';

const EXERCISES = {
  firstLetters: FirstLetterExercise,
  wholeWords: WholeWordExercise,
  aloud: AloudExercise,
};

/** Returns the exercise of the remembered input mode, its draft, and the control that changes the mode. */
export function useInputMode(inputModes = Object.keys(EXERCISES)) {
  const draftRef = useRef('');
  const saveInputMode = useSaveSetting('practiceInputMode');
  const savedMode = useSetting('practiceInputMode');
  const inputMode = inputModes.includes(savedMode) ? savedMode : inputModes[0];

  return {
    Exercise: EXERCISES[inputMode],
    draftRef,
    inputModeControl: (
      <SegmentedControl
        options={inputModes.map(value => ({
          value,
          label: translate(`recitation.inputModes.${value}`),
        }))}
        value={inputMode}
        onChange={saveInputMode}
      />
    ),
  };
}
