import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import RichTextInput from '../services/RichTextInput';

/** Adds what the editor's web build ignores: its label and test id. */
export default function BrowserRichTextInput({
  'aria-label': label,
  testID,
  ...inputProps
}) {
  const containerRef = useRef(null);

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
      <RichTextInput {...inputProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
