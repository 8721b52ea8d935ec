import {StyleSheet, View} from 'react-native';

import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {useIsNarrow} from '../../components/layout/useIsNarrow';
import AppText from '../../components/text/AppText';
import {useLocalDate, useLocalHour} from '../../data/stores/clockStore';
import {formatDate} from '../../logic/dates/formatDates';
import {getPartOfDay} from '../../logic/dates/getPartOfDay';
import {translate} from '../../logic/localization/translate';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';

export default function TodayHeader({children}) {
  const localDate = useLocalDate();
  const partOfDay = getPartOfDay(useLocalHour());
  const isNarrow = useIsNarrow();
  return (
    <AdaptiveRow style={styles.header}>
      <View style={styles.greeting}>
        <AppText variant="caption">
          {formatDate(localDate, 'weekdayMonthDay')}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'headline' : 'title'}>
          {translate(`todayPage.greetings.${partOfDay}`)}
        </AppText>
      </View>
      <View style={styles.trailing}>{children}</View>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.md},
  greeting: {flexGrow: 1, flexShrink: 1},
  // Reserves the streak badge's row, so that the verse stays put when it loads.
  trailing: {flexDirection: 'row', minHeight: MIN_TARGET_SIZE},
});
