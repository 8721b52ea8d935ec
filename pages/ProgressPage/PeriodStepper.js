import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {getYear} from '../../logic/dates/calendar';
import {translate} from '../../logic/localization/translate';
import {formatMonth} from '../../logic/progress/progressPeriods';

function formatPeriodEnd(month) {
  return `${formatMonth(month, 'shortMonth')} ${getYear(month)}`;
}

export default function PeriodStepper({
  months,
  yearsAgo,
  hasEarlierPeriod,
  onChange,
}) {
  const [hasStepped, setHasStepped] = useState(false);
  const title = translate('progressPage.period', {
    start: formatPeriodEnd(months[0]),
    end: formatPeriodEnd(months[months.length - 1]),
  });
  useAnnouncement(hasStepped ? title : null);

  function stepPeriod(yearOffset) {
    setHasStepped(true);
    onChange(yearsAgo + yearOffset);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={translate('progressPage.earlierYear')}
        disabled={!hasEarlierPeriod}
        onPress={() => stepPeriod(1)}
      />
      <AppText
        role="heading"

        variant="barTitle"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={translate('progressPage.laterYear')}
        disabled={yearsAgo === 0}
        onPress={() => stepPeriod(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {alignItems: 'center', flexDirection: 'row'},
  title: {flex: 1},
});
