import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import Touchable from '../../components/buttons/Touchable';
import {createWidgetScene} from '../../logic/widgets/createWidgetScene';
import {WIDGET_STYLES} from '../../styles/widgetStyles';

export default function PreviewFrame({
  palette,
  size,
  hasSun = false,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      accessible
      style={[WIDGET_STYLES.frame, size]}
      {...containerProps}>
      <SvgXml xml={createWidgetScene({palette, size, hasSun})} />
      <View style={[WIDGET_STYLES.content, StyleSheet.absoluteFill]}>
        {children}
      </View>
    </Container>
  );
}
