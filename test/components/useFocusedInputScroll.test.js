import {renderHook} from '@testing-library/react-native';
import {useReanimatedFocusedInput} from 'react-native-keyboard-controller';

import {useFocusedInputScroll} from '../../components/popups/useFocusedInputScroll';

function renderScrollProps(focusedInput) {
  useReanimatedFocusedInput.mockReturnValue({input: {get: () => focusedInput}});
  const scrollProps = renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  scrollProps.ref.current = {scrollTo};
  return {scrollProps, scrollTo};
}

it('scrolls to the label of the focused input when the view is resized', () => {
  const {scrollProps, scrollTo} = renderScrollProps({
    layout: {contentY: 132, height: 50},
  });

  scrollProps.onLayout({nativeEvent: {layout: {height: 300}}});

  expect(scrollTo).toHaveBeenCalledWith({y: 100, animated: false});
});

it('scrolls to the last line of an input that is taller than the view', () => {
  const {scrollProps, scrollTo} = renderScrollProps({
    layout: {contentY: 132, height: 190},
  });

  scrollProps.onLayout({nativeEvent: {layout: {height: 150}}});

  expect(scrollTo).toHaveBeenCalledWith({y: 172, animated: false});
});

it('keeps the scroll position while no input has focus', () => {
  const {scrollProps, scrollTo} = renderScrollProps(null);

  scrollProps.onLayout({nativeEvent: {layout: {height: 300}}});

  expect(scrollTo).not.toHaveBeenCalled();
});
