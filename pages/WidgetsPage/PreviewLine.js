import {Text} from 'react-native';

import {WIDGET_TEXT_STYLES} from '../../styles/widgetStyles';

/** `variant` is a key of WIDGET_TEXT_STYLES. As in the widget, the size is fixed. */
export default function PreviewLine({variant, text, color, style}) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[WIDGET_TEXT_STYLES[variant], {color}, style]}>
      {variant === 'heading' ? text.toUpperCase() : text}
    </Text>
  );
}
