import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';

import {createWidgetScene} from '../logic/widgets/createWidgetScene';
import {WIDGET_STYLES} from '../styles/widgetStyles';

export default function WidgetFrame({
  palette,
  size,
  hasSun = false,
  children,
  ...clickProps
}) {
  return (
    <OverlapWidget style={{...WIDGET_STYLES.frame, ...size}} {...clickProps}>
      <SvgWidget
        svg={createWidgetScene({palette, size, hasSun})}
        style={size}
      />
      <FlexWidget style={{...WIDGET_STYLES.content, ...size}}>
        {children}
      </FlexWidget>
    </OverlapWidget>
  );
}
