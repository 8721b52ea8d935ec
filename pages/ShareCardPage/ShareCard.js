import {StyleSheet, View} from 'react-native';

import Landscape from '../../components/scenes/Landscape';
import Sky from '../../components/scenes/Sky';
import {formatContentAsText} from '../../logic/share/cardContent';
import {
  calculateCardLayout,
  CARD_MARGIN,
  CARD_SIZE,
} from '../../logic/share/cardLayout';
import CardText from './CardText';

/** The view that is captured. Its size in points is CARD_SIZE times `pointsPerPixel`. */
export default function ShareCard({ref, content, theme, pointsPerPixel}) {
  const layout = calculateCardLayout(content);
  const cardStyle = {
    backgroundColor: theme.colors.skyBottom,
    height: CARD_SIZE.height * pointsPerPixel,
    width: CARD_SIZE.width * pointsPerPixel,
  };
  const textAreaStyle = {
    height: layout.maxTextHeight * pointsPerPixel,
    margin: CARD_MARGIN * pointsPerPixel,
  };
  // The extra pixel prevents a line of sky below the landscape.
  const landscapeStyle = {
    bottom: -(layout.landscapeOffset + 1) * pointsPerPixel,
  };

  return (
    <View ref={ref} collapsable={false} style={[styles.card, cardStyle]}>
      <Sky theme={theme} />
      <Landscape theme={theme} style={[styles.landscape, landscapeStyle]} />
      <View
        testID="shareCardPage.textArea"
        style={[styles.textArea, textAreaStyle]}>
        <CardText
          key={formatContentAsText(content)}
          content={content}
          layout={layout}
          color={theme.colors.text}
          pointsPerPixel={pointsPerPixel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  landscape: {left: 0, position: 'absolute'},
  textArea: {justifyContent: 'center'},
});
