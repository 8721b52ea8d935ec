import {StyleSheet, useWindowDimensions, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import {getActivityColors} from './activityColors';

const SWATCH_SIZE = 10;

export default function ActivityLegend() {
  const {colors} = useTheme();
  const width = SWATCH_SIZE * useWindowDimensions().fontScale;
  const cellColors = getActivityColors(colors);

  return (
    <View style={styles.legend}>
      {[1, 2, 3].map(kindCount => (
        <View key={kindCount} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              {backgroundColor: cellColors[kindCount], width},
            ]}
          />
          <AppText variant="smallLabel" color="textMuted">
            {translate(`progressPage.calendar.legend.${kindCount}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.sm,
  },
  entry: {alignItems: 'center', flexDirection: 'row', gap: 6},
  swatch: {aspectRatio: 1, borderRadius: 3},
});
