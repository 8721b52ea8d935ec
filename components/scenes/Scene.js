import {StyleSheet, View} from 'react-native';

import Landscape from './Landscape';
import Sky from './Sky';

/** The theme's sky and landscape behind `children`. `style` gives it its size. */
export default function Scene({theme, style, children}) {
  return (
    <View style={[styles.scene, style]}>
      <Sky theme={theme} />
      <View style={styles.landscape}>
        <Landscape theme={theme} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {overflow: 'hidden'},
  // The overlap prevents a line of sky when the height is not a whole pixel.
  landscape: {bottom: -1, left: 0, position: 'absolute', right: 0},
});
