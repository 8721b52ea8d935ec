import {FlashList} from '@shopify/flash-list';

import {useScrollProps} from './useScrollProps';

// By default FlashList holds the visible rows in place, which hides a row added at the top.
const CONTENT_POSITION = {disabled: true};

export default function PageList(listProps) {
  return (
    <FlashList
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...useScrollProps()}
      {...listProps}
    />
  );
}
