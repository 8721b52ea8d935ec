import {StyleSheet, useWindowDimensions, View} from 'react-native';

import NumberTile, {getTileWidth} from '../../components/inputs/NumberTile';
import AppText from '../../components/text/AppText';
import {includesVerse} from '../../logic/bible/verseSelection';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ScrollingRow from './ScrollingRow';

/** One scrolling row, which keeps the card in view. `kind` is `verse` or `sentence`. */
export default function SegmentPicker({kind, segments, selection, onPress}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.picker}>
      <AppText variant="caption" color="textMuted">
        {translate(`shareCardPage.segments.${kind}.hint`)}
      </AppText>
      <ScrollingRow>
        {segments.map(({n}) => (
          <NumberTile
            key={n}
            number={n}
            label={translate(`shareCardPage.segments.${kind}.label`, {
              number: n,
            })}
            role="checkbox"
            isSelected={includesVerse(selection, n)}
            width={getTileWidth(fontScale)}
            onPress={() => onPress(n)}
          />
        ))}
      </ScrollingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.xs},
});
