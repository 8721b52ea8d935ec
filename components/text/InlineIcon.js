import {useWindowDimensions} from 'react-native';

import Icon from './Icon';

const MAX_SCALE = 1.6;

/** An Icon that grows with the label beside it. */
export default function InlineIcon({size, ...iconProps}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Icon
      size={Math.round(size * Math.min(fontScale, MAX_SCALE))}
      {...iconProps}
    />
  );
}
