import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';

import {
  findCaretLineIndex,
  getLineStartOffset,
} from '../../logic/journal/caret';
import {getPlainText} from '../../logic/journal/lines';
import {parseHtml} from '../../logic/journal/parseHtml';
import {
  closeFinalQuote,
  createPassageQuote,
  insertQuote,
} from '../../logic/journal/quotes';
import {serializeHtml} from '../../logic/journal/serializeHtml';

// Android drops a final empty line unless it holds a zero-width space.
function createInputHtml(lines) {
  const html = serializeHtml(closeFinalQuote(lines));
  return Platform.OS === 'android'
    ? html.replace('<br>\n</html>', '<p>\u200b</p>\n</html>')
    : html;
}

function getVisibleCharacters(lines) {
  return getPlainText(lines).replace(/\s/g, '');
}

/** Connects the uncontrolled RichTextInput to `draft`. */
export function useEditorInput(draft) {
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const caretOffset = useRef(Infinity);
  const hasInteracted = useRef(false);
  const [initialState] = useState(draft.getState);
  const initialLines = initialState.lines;
  const [defaultValue] = useState(() => createInputHtml(initialLines));

  // The navigator dismisses the keyboard only for a TextInput.
  useEffect(
    () => navigation.addListener('blur', () => inputRef.current?.blur()),
    [navigation],
  );

  function insertPassage(passage) {
    const currentLines = draft.getState().lines;
    const lineIndex = findCaretLineIndex(
      currentLines,
      hasInteracted.current ? caretOffset.current : Infinity,
      Platform.OS === 'ios',
    );
    const {lines, caretLineIndex} = insertQuote(
      currentLines,
      createPassageQuote(passage),
      lineIndex,
    );
    const html = createInputHtml(lines);
    const nextCaretOffset = getLineStartOffset(lines, caretLineIndex);
    inputRef.current.setValue(html);
    inputRef.current.focus();
    inputRef.current.setSelection(nextCaretOffset, nextCaretOffset);
    draft.setLines(parseHtml(html));
    draft.saveDraft();
  }

  function runCommand(command) {
    hasInteracted.current = true;
    inputRef.current[command]();
  }

  // The input reports its initial value without the formats that it cannot
  // hold, such as bold in a heading. That is not an edit.
  function handleChangeHtml(event) {
    const lines = parseHtml(event.nativeEvent.value);
    const isInitialValue =
      !hasInteracted.current &&
      getVisibleCharacters(lines) === getVisibleCharacters(initialLines);
    draft.setLines(isInitialValue ? initialLines : lines);
  }

  const inputProps = {
    ref: inputRef,
    defaultValue,
    // A stored entry opens for reading, unless a quote was just appended to it.
    autoFocus: initialState.hasUnsavedChanges || initialLines.length === 0,
    onChangeHtml: handleChangeHtml,
    onChangeSelection: event => {
      caretOffset.current = event.nativeEvent.end;
    },
    onFocus: () => {
      hasInteracted.current = true;
    },
  };

  return {inputProps, insertPassage, runCommand};
}
