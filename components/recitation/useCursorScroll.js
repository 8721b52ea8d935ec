import {useMemo, useRef} from 'react';

// The card's padding and one more line stay visible below the cursor.
const CURSOR_MARGIN = 72;

/**
 * Keeps the cursor (the current word, phrase or input) in view. It lies in a
 * card in the scroll view, and each of the three reports its layout.
 */
export function useCursorScroll() {
  const scrollViewRef = useRef(null);
  const layouts = useRef({});

  return useMemo(() => {
    function scrollToCursor() {
      const {viewport, card, cursor} = layouts.current;
      if (viewport && card && cursor) {
        const cursorBottom = card.y + cursor.y + cursor.height + CURSOR_MARGIN;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, cursorBottom - viewport.height),
          // The next key would interrupt an animated scroll.
          animated: false,
        });
      }
    }

    function createLayoutHandler(name) {
      return ({nativeEvent: {layout}}) => {
        const previous = layouts.current[name];
        layouts.current[name] = layout;
        if (layout.y !== previous?.y || layout.height !== previous?.height) {
          scrollToCursor();
        }
      };
    }

    // Also scrolls within a line, because a key can scroll to the invisible input.
    function handleCursorMove(layout) {
      layouts.current.cursor = layout;
      scrollToCursor();
    }

    return {
      scrollViewRef,
      onViewportLayout: createLayoutHandler('viewport'),
      onCardLayout: createLayoutHandler('card'),
      onCursorLayout: createLayoutHandler('cursor'),
      onCursorMove: handleCursorMove,
    };
  }, []);
}
