import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, TextInput} from 'react-native';

import {createLine, getPlainText} from '../../logic/journal/lines';
import {parseHtml} from '../../logic/journal/parseHtml';
import {serializeHtml} from '../../logic/journal/serializeHtml';

/**
 * Stands in for the native editor. `user.type` appends to the last line in the
 * active formats, and `user.clear` empties it. The `html` prop of the rendered
 * TextInput is the document as the platform would report it.
 */
export default function FakeRichTextInput({
  ref,
  defaultValue,
  onChangeHtml,
  onChangeSelection,
  onChangeState,
  ...inputProps
}) {
  const [lines, setLines] = useState(() => parseValue(defaultValue));
  const [styleTags, setStyleTags] = useState([]);
  const text = getPlainText(lines);
  const html = encodeForPlatform(serializeHtml(lines));
  const {blockTag} = lines.at(-1);

  // The native editor also reports its initial value and each setValue call.
  useNativeEvent(onChangeHtml, {value: html});
  useNativeEvent(onChangeSelection, {start: text.length, end: text.length});
  useNativeEvent(onChangeState, {
    bold: {isActive: styleTags.includes('b')},
    italic: {isActive: styleTags.includes('i')},
    underline: {isActive: styleTags.includes('u')},
    unorderedList: {isActive: blockTag === 'li'},
    h1: {isActive: blockTag === 'h1'},
  });

  function toggleStyle(styleTag) {
    const otherTags = styleTags.filter(tag => tag !== styleTag);
    const isActive = styleTags.includes(styleTag);
    setStyleTags(isActive ? otherTags : [...otherTags, styleTag]);
  }

  function toggleBlock(tag) {
    const lastLine = {...lines.at(-1), blockTag: blockTag === tag ? 'p' : tag};
    setLines([...lines.slice(0, -1), lastLine]);
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputProps.onFocus?.(),
    blur: () => inputProps.onBlur?.(),
    setValue: value => setLines(parseValue(value)),
    setSelection: (start, end) =>
      onChangeSelection({nativeEvent: {start, end}}),
    toggleBold: () => toggleStyle('b'),
    toggleItalic: () => toggleStyle('i'),
    toggleUnderline: () => toggleStyle('u'),
    toggleUnorderedList: () => toggleBlock('li'),
    toggleH1: () => toggleBlock('h1'),
  }));

  function handleChangeText(nextText) {
    setLines(
      nextText.startsWith(text)
        ? appendText(lines, nextText.slice(text.length), styleTags)
        : appendText([createLine('p')], nextText, styleTags),
    );
  }

  return (
    <TextInput
      {...inputProps}
      multiline
      html={html}
      value={text}
      onChangeText={handleChangeText}
      onSelectionChange={({nativeEvent}) =>
        onChangeSelection({nativeEvent: nativeEvent.selection})
      }
    />
  );
}

function useNativeEvent(listener, nativeEvent) {
  const lastEventJson = useRef(null);
  useEffect(() => {
    const eventJson = JSON.stringify(nativeEvent);
    if (eventJson !== lastEventJson.current) {
      lastEventJson.current = eventJson;
      listener({nativeEvent});
    }
  });
}

// A value that is not exactly one <html> element is shown as plain text.
// Android drops a final empty line unless it holds a zero-width space.
function parseValue(value) {
  if (!value.startsWith('<html>') || !value.endsWith('</html>')) {
    return [createLine('p', value)];
  }
  const lines = parseHtml(value);
  const emptyLineHtml = Platform.OS === 'android' ? '<p>\u200b</p>' : '<br>';
  const endsWithEmptyLine =
    lines.length === 0 || value.endsWith(`${emptyLineHtml}\n</html>`);
  return endsWithEmptyLine ? [...lines, createLine('p')] : lines;
}

function appendText(lines, text, styleTags) {
  const {blockTag, runs} = lines.at(-1);
  const [firstLine, ...otherLines] = text
    .split('\n')
    .map(lineText => createLine(blockTag, lineText, styleTags));
  return [
    ...lines.slice(0, -1),
    {blockTag, runs: [...runs, ...firstLine.runs]},
    ...otherLines,
  ];
}

function encodeForPlatform(html) {
  return Platform.OS === 'android'
    ? html
        .replace(/\u00a0/g, '&nbsp;')
        .replace(/[^\n -~]/gu, character => `&#${character.codePointAt(0)};`)
    : html.replace(/\u00a0/g, ' ');
}
