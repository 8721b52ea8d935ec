import {useRef, useState} from 'react';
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

/** Takes `text` typed or dictated in full, then calls `onComplete(grade)`. */
export default function WholeWordExercise({
  text,
  header,
  onReveal,
  onComplete,
}) {
  // The input is uncontrolled: setting its text interrupts dictation on iOS.
  const typedText = useRef('');
  const [hasText, setHasText] = useState(false);
  const [keyboardType, setKeyboardType] = useState(
    ANSWER_INPUT_PROPS.keyboardType,
  );
  const cursorScroll = useCursorScroll();
  useDiscardPrompt(hasText, translate('recitation.discardTitle'));

  function handleChangeText(nextText) {
    typedText.current = nextText;
    setHasText(nextText.trim() !== '');
  }

  const revealButton = {
    variant: 'soft',
    label: translate('recitation.reveal'),
    onPress: onReveal,
  };
  const checkButton = {
    label: translate('recitation.check'),
    disabled: !hasText,
    onPress: () => onComplete(gradeRecitation(text, typedText.current)),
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
