import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {gradeRecitation} from '../../logic/memorization/gradeRecitation';
import Button from '../buttons/Button';
import AppTextInput from '../inputs/AppTextInput';
import {useDiscardPrompt} from '../popups/useDiscardPrompt';
import ButtonRow from './ButtonRow';
import ExerciseCard from './ExerciseCard';
import ExerciseLayout from './ExerciseLayout';
import {ANSWER_INPUT_PROPS} from './answerInputProps';
import {useCursorScroll} from './useCursorScroll';

/**
 * Takes `text` typed or dictated in full, then calls `onComplete(grade)`.
 * `draftRef` holds the typed text, so that it outlasts a change of input mode.
 */
export default function WholeWordExercise({
  text,
  draftRef,
  header,
  onReveal,
  onComplete,
}) {
  // The input is uncontrolled: setting its text interrupts dictation on iOS.
  const [initialText] = useState(draftRef.current);
  const [hasText, setHasText] = useState(initialText.trim() !== '');
  const [keyboardType, setKeyboardType] = useState(
    ANSWER_INPUT_PROPS.keyboardType,
  );
  const cursorScroll = useCursorScroll();
  useDiscardPrompt(hasText, translate('recitation.discardTitle'));

  function handleChangeText(nextText) {
    draftRef.current = nextText;
    setHasText(nextText.trim() !== '');
  }

  function checkText() {
    onComplete(gradeRecitation(text, draftRef.current));
    draftRef.current = '';
  }

  const revealButton = {
    variant: 'soft',
    label: translate('recitation.reveal'),
    onPress: onReveal,
  };
  const checkButton = {
    label: translate('recitation.check'),
    disabled: !hasText,
    onPress: checkText,
  };

  return (
    <ExerciseLayout
      fitsContent
      // Scrolling to an empty input would hide the reference on a small phone.
      ref={hasText ? cursorScroll.scrollViewRef : null}
      onLayout={cursorScroll.onViewportLayout}
      actions={
        <ButtonRow
          buttons={onReveal ? [revealButton, checkButton] : [checkButton]}
        />
      }>
      {header}
      <ExerciseCard onLayout={cursorScroll.onCardLayout}>
        <AppTextInput
          {...ANSWER_INPUT_PROPS}
          aria-label={translate('recitation.wholeWordLabel')}
          autoFocus
          defaultValue={initialText}
          keyboardType={keyboardType}
          multiline
          onChangeText={handleChangeText}
          onLayout={cursorScroll.onCursorLayout}
          placeholder={translate('recitation.wholeWordPlaceholder')}
          variant="reading"
          style={styles.input}
        />
        {/* Android's password keyboard has no microphone key. */}
        {keyboardType !== 'default' && (
          <Button
            isCompact
            variant="text"
            icon="mic"
            label={translate('recitation.allowDictation')}
            onPress={() => setKeyboardType('default')}
          />
        )}
      </ExerciseCard>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 112, padding: 0, textAlignVertical: 'top'},
});
