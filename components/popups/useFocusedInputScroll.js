import {useRef} from 'react';
import {useReanimatedFocusedInput} from 'react-native-keyboard-controller';

const LABEL_HEIGHT = 32;

/** Keeps a multiline input within a sheet's height. It then scrolls its own text. */
export const SHEET_INPUT_STYLE = {maxHeight: 192};

/**
 * Returns the props of a ScrollView that keeps its focused input in view as the
 * keyboard shortens it, which iOS does not do by itself.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const viewportHeight = useRef(Infinity);
  const {input} = useReanimatedFocusedInput();

  function scrollToInput() {
    const inputLayout = input.get()?.layout;
    if (inputLayout) {
      const {contentY, height} = inputLayout;
      scrollViewRef.current?.scrollTo({
        // If the label and the last line do not both fit, the last line shows.
        y: contentY + Math.max(-LABEL_HEIGHT, height - viewportHeight.current),
        animated: false,
      });
    }
  }

  function handleLayout({nativeEvent}) {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToInput();
  }

  return {
    ref: scrollViewRef,
    onContentSizeChange: scrollToInput,
    onLayout: handleLayout,
  };
}
