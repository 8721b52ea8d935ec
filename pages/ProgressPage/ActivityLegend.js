import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import {getActivityColors} from './activityColors';

export default function ActivityLegend() {
  const {colors} = useTheme();
  const cellColors = getActivityColors(colors);

  return (
    <View style={styles.legend}>
      {[1, 2, 3].map(kindCount => (
        <View key={kindCount} style={styles.entry}>
          <View
            style={[styles.swatch, {backgroundColor: cellColors[kindCount]}]}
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
  swatch: {borderRadius: 3, height: 10, width: 10},
});
