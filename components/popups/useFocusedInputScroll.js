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
  const {input} = useReanimatedFocusedInput();

  function scrollToInput() {
    const inputLayout = input.get()?.layout;
    if (inputLayout) {
      scrollViewRef.current?.scrollTo({
        y: inputLayout.contentY - LABEL_HEIGHT,
        animated: false,
      });
    }
  }

  return {
    ref: scrollViewRef,
    onContentSizeChange: scrollToInput,
    onLayout: scrollToInput,
  };
}
