import {useState} from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../styles/spacing';
import PageFooter from './PageFooter';
import {useScrollProps} from './useScrollProps';

const CONTENT_STYLE = {gap: SPACING.lg};

/** Keeps the focused field and `footer` above the keyboard. */
export default function Form({footer, children}) {
  const scrollProps = useScrollProps(CONTENT_STYLE);
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.lg}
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
