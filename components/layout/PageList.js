import {FlashList} from '@shopify/flash-list';
import {Platform} from 'react-native';

import {useScrollProps} from './useScrollProps';

// By default FlashList holds the visible rows in place, which hides a row added at the top.
const CONTENT_POSITION = {disabled: true};

// Android has no interactive dismissal.
const KEYBOARD_DISMISS_MODE =
  Platform.OS === 'android' ? 'on-drag' : 'interactive';

export default function PageList(listProps) {
  return (
    <FlashList
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...useScrollProps()}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      {...listProps}
    />
  );
}
