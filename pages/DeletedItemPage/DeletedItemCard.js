import {StyleSheet} from 'react-native';

import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {translate} from '../../logic/localization/translate';
import {describeRecord} from '../../logic/records/describeRecord';
import {SPACING} from '../../styles/spacing';
import {describeRemainingTime} from '../RecentlyDeletedPage/describeRemainingTime';

const CHILD_TYPES = {
  collection: 'collectionMembership',
  person: 'prayerRequest',
  prayerRequest: 'prayerAnswer',
};

export default function DeletedItemCard({deletedItem: {record, tombstones}}) {
  const localDate = useLocalDate();
  const childType = CHILD_TYPES[record.type];
  const count = tombstones.filter(({type}) => type === childType).length;

  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="accent">
        {describeRemainingTime(record, localDate)}
      </AppText>
      <AppText selectable variant="reading">
        {describeRecord(record).text}
      </AppText>
      {count > 0 && (
        <AppText variant="caption" color="textMuted">
          {translate(`recentlyDeletedPage.children.${childType}`, {count})}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
