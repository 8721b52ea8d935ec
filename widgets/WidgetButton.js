import {FlexWidget} from 'react-native-android-widget';

import {WIDGET_STYLES} from '../styles/widgetStyles';
import WidgetLine from './WidgetLine';

export default function WidgetButton({label, url, palette}) {
  return (
    <FlexWidget
      accessibilityLabel={label}
      clickAction="OPEN_URI"
      clickActionData={{uri: url}}
      style={WIDGET_STYLES.buttonTarget}>
      <FlexWidget
        style={{...WIDGET_STYLES.button, backgroundColor: palette.accent}}>
        <WidgetLine variant="label" text={label} color={palette.onAccent} />
      </FlexWidget>
    </FlexWidget>
  );
}
