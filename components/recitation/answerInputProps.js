import {Platform} from 'react-native';

/** Stops the keyboard from suggesting, completing or correcting an answer. */
export const ANSWER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  // Several Android keyboards ignore autoCorrect except in a password field.
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'default',
};
