import {useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import RichTextInput from '../services/RichTextInput';

/** Adds what the editor's web build ignores: its label, test id and text size. */
export default function BrowserRichTextInput({
  'aria-label': label,
  testID,
  style,
  htmlStyle,
  ...inputProps
}) {
  const containerRef = useRef(null);
  const {fontScale} = useWindowDimensions();

  useEffect(() => {
    const container = containerRef.current;
    function labelEditor() {
      const editor = container.querySelector('[contenteditable]');
      editor?.setAttribute('role', 'textbox');
      editor?.setAttribute('aria-label', label);
    }
    const observer = new MutationObserver(labelEditor);
    observer.observe(container, {childList: true, subtree: true});
    labelEditor();
    return () => observer.disconnect();
  }, [label]);

  return (
    <View ref={containerRef} testID={testID} style={styles.container}>
      <RichTextInput
        {...inputProps}
        style={{
          ...style,
          fontSize: style.fontSize * fontScale,
          lineHeight: style.lineHeight * fontScale,
        }}
        htmlStyle={{
          ...htmlStyle,
          h1: {...htmlStyle.h1, fontSize: htmlStyle.h1.fontSize * fontScale},
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
