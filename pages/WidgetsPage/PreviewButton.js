import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import {WIDGET_PADDING} from '../../logic/widgets/widgetLayout';
import {WIDGET_STYLES} from '../../styles/widgetStyles';
import PreviewLine from './PreviewLine';

/** Lies over the preview, because a screen reader cannot reach a button inside another. */
export default function PreviewButton({label, palette, onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={[WIDGET_STYLES.button, {backgroundColor: palette.accent}]}>
        <PreviewLine variant="label" text={label} color={palette.onAccent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    ...WIDGET_STYLES.buttonTarget,
    bottom: WIDGET_STYLES.practiceFooter.paddingBottom,
    position: 'absolute',
    right: WIDGET_PADDING,
  },
});
