import {StyleSheet} from 'react-native';

import ProgressRing from '../../components/layout/ProgressRing';
import AppText from '../../components/text/AppText';
import {usePersonProgress} from '../../data/stores/prayerHooks';
import {getInitial} from '../../logic/prayer/prayerLabels';
import {FONT_FAMILIES} from '../../styles/typography';

/** A person's initial inside the share of their requests prayed for today. */
export default function PersonRing({person}) {
  const {prayedCount, requestCount} = usePersonProgress(person);
  return (
    <ProgressRing progress={requestCount > 0 ? prayedCount / requestCount : 0}>
      <AppText variant="gridLabel" color="accent" style={styles.initial}>
        {getInitial(person.name)}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  initial: {fontFamily: FONT_FAMILIES.serifSemiBold, fontWeight: 'normal'},
});
