import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {getInsertedText} from '../../logic/memorization/keyboardInput';
import AppTextInput from '../inputs/AppTextInput';
import {ANSWER_INPUT_PROPS} from './answerInputProps';

/**
 * An invisible input over its parent, so that a tap brings a dismissed keyboard
 * back. It is never cleared, because setting its text races with fast typing.
 */
export default function KeyCaptureInput({ref, onInsertText}) {
  const previousText = useRef('');

  function handleChangeText(text) {
    onInsertText(getInsertedText(previousText.current, text));
    previousText.current = text;
  }

  return (
    <AppTextInput
      ref={ref}
      {...ANSWER_INPUT_PROPS}
      aria-label={translate('recitation.firstLetterLabel')}
      autoFocus
      caretHidden
      contextMenuHidden
      onChangeText={handleChangeText}
      submitBehavior="submit"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // iOS gives neither touches nor VoiceOver focus to a view with no opacity.
  input: {color: 'transparent', inset: 0, opacity: 0.02, position: 'absolute'},
});
