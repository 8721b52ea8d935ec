import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../styles/spacing';
import {TEXT_STYLES} from '../../styles/typography';
import PageFooter from './PageFooter';
import {useScrollProps} from './useScrollProps';

const CONTENT_STYLE = {gap: SPACING.lg};
const ERROR_HEIGHT = 2 * TEXT_STYLES.caption.lineHeight + SPACING.md;
// On a short screen, a larger offset would scroll the field itself out of view.
const MAX_ERROR_TO_WINDOW_RATIO = 1 / 8;

/** Keeps the focused field, its error and `footer` above the keyboard. */
export default function Form({footer, children}) {
  const scrollProps = useScrollProps(CONTENT_STYLE);
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const {height, fontScale} = useWindowDimensions();
  const errorHeight = Math.min(
    ERROR_HEIGHT * fontScale,
    height * MAX_ERROR_TO_WINDOW_RATIO,
  );
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + errorHeight}
        {...scrollProps}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: bottom}}>
        <PageFooter
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </PageFooter>
      </KeyboardStickyView>
    </>
  );
}
