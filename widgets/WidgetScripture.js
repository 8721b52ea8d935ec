import {FlexWidget, TextWidget} from 'react-native-android-widget';

import {WIDGET_TEXT_STYLES} from '../styles/widgetStyles';

/** Fills the remaining height. Android shrinks the text further if `fittedText` overflows. */
export default function WidgetScripture({fittedText, color}) {
  const {text, fontSize, lineHeight} = fittedText;
  return (
    <FlexWidget style={styles.container}>
      <TextWidget
        text={text}
        allowFontScaling={false}
        style={{...styles.text, color, fontSize, lineHeight}}
      />
    </FlexWidget>
  );
}

const styles = {
  container: {flex: 1, width: 'match_parent'},
  text: {
    ...WIDGET_TEXT_STYLES.scripture,
    adjustsFontSizeToFit: true,
    height: 'match_parent',
    width: 'match_parent',
  },
};
