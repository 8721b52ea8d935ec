import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import SceneBanner from '../../components/scenes/SceneBanner';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePersonProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {describeLastPrayed} from '../../logic/prayer/prayerLabels';
import {describeSchedule} from '../../logic/prayer/schedules';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';

export default function PersonSummary({person}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const {lastPrayedDate} = usePersonProgress(person);
  const personId = person.id;

  return (
    <View style={styles.summary}>
      <SceneBanner
        title={person.name}
        caption={describeLastPrayed(lastPrayedDate, localDate)}
      />
      <ConflictNotice type="person" id={personId} />
      <ListGroup>
        <ListRow
          icon="event-repeat"
          label={translate('prayer.schedule')}
          value={describeSchedule(person)}
          onPress={() => navigation.navigate('PersonEditor', {personId})}
        />
        <ListRow
          icon="add"
          label={translate('prayer.addRequest')}
          onPress={() => navigation.navigate('RequestEditor', {personId})}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, paddingBottom: SPACING.md},
});
