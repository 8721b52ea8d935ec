import {TextWidget} from 'react-native-android-widget';

import {WIDGET_TEXT_STYLES} from '../styles/widgetStyles';

/** One line of text in a row of fixed height. `variant` is a key of WIDGET_TEXT_STYLES. */
export default function WidgetLine({variant, text, color}) {
  return (
    <TextWidget
      text={variant === 'heading' ? text.toUpperCase() : text}
      allowFontScaling={false}
      maxLines={1}
      truncate="END"
      style={{...WIDGET_TEXT_STYLES[variant], color}}
    />
  );
}
