import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {getVerseLines} from '../../logic/bible/getVerseLines';
import {SPACING} from '../../styles/spacing';

export default function VerseLines({verse, style}) {
  return (
    <View style={style}>
      {getVerseLines(verse).map((line, index) => (
        <AppText
          key={index}
          variant="reading"
          style={[
            line.isIndented && styles.indented,
            line.startsParagraph && styles.paragraphStart,
          ]}>
          {line.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indented: {paddingLeft: 14},
  paragraphStart: {paddingTop: SPACING.md},
});
