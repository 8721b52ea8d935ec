import {View} from 'react-native';

import {useColumnPadding} from '../../styles/layoutHooks';

/** Applies the screen margins to content outside a scroll view. */
export default function Column({style, ...viewProps}) {
  const paddingHorizontal = useColumnPadding();
  return <View style={[{paddingHorizontal}, style]} {...viewProps} />;
}
