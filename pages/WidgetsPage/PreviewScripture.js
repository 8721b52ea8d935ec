import {Text} from 'react-native';

import {WIDGET_STYLES, WIDGET_TEXT_STYLES} from '../../styles/widgetStyles';

export default function PreviewScripture({fittedText, color}) {
  const {text, fontSize, lineHeight} = fittedText;
  return (
    <Text
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={[
        WIDGET_TEXT_STYLES.scripture,
        WIDGET_STYLES.flexible,
        {color, fontSize, lineHeight},
      ]}>
      {text}
    </Text>
  );
}
