import {useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {
  getLabelSize,
  LINE_HEIGHT_RATIO,
  shrinkFontSize,
} from '../../logic/share/cardLayout';
import {FONT_FAMILIES} from '../../styles/typography';

function createSizeStyles(fontSize, pointsPerPixel) {
  const textSize = fontSize * pointsPerPixel;
  const labelSize = getLabelSize(fontSize) * pointsPerPixel;
  return {
    content: {gap: labelSize * 1.4},
    section: {gap: labelSize * 0.6},
    text: {fontSize: textSize, lineHeight: textSize * LINE_HEIGHT_RATIO},
    label: {
      fontSize: labelSize,
      letterSpacing: labelSize * 0.08,
      lineHeight: labelSize * LINE_HEIGHT_RATIO,
    },
  };
}

/** Starts at the layout's estimated font size, and shrinks until it measures as fitting. */
export default function CardText({content, layout, color, pointsPerPixel}) {
  const [fontSize, setFontSize] = useState(layout.fontSize);
  const sizeStyles = createSizeStyles(fontSize, pointsPerPixel);

  function shrinkOnOverflow({nativeEvent}) {
    const overflowRatio =
      nativeEvent.layout.height / pointsPerPixel / layout.maxTextHeight;
    if (overflowRatio > 1) {
      setFontSize(shrinkFontSize(fontSize, overflowRatio));
    }
  }

  function renderText(text, variant) {
    return (
      Boolean(text) && (
        <Text
          allowFontScaling={false}
          textBreakStrategy="balanced"
          style={[styles[variant], sizeStyles[variant], {color}]}>
          {text}
        </Text>
      )
    );
  }

  return (
    <View
      testID="shareCardPage.cardText"
      onLayout={shrinkOnOverflow}
      style={sizeStyles.content}>
      {content.sections.map(({label, text}, index) => (
        <View key={index} style={sizeStyles.section}>
          {renderText(label, 'label')}
          {renderText(text, 'text')}
        </View>
      ))}
      {renderText(content.caption, 'label')}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {fontFamily: FONT_FAMILIES.serif, textAlign: 'center'},
  label: {fontWeight: '600', textAlign: 'center', textTransform: 'uppercase'},
});
