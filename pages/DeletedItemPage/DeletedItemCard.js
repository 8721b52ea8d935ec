import {StyleSheet} from 'react-native';

import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {describeRecord} from '../../logic/records/describeRecord';
import {SPACING} from '../../styles/spacing';
import {describeRemainingTime} from '../RecentlyDeletedPage/describeRemainingTime';
import DeletedChildren from './DeletedChildren';

export default function DeletedItemCard({deletedItem}) {
  const {record} = deletedItem;
  const localDate = useLocalDate();

  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="accent">
        {describeRemainingTime(record, localDate)}
      </AppText>
      <AppText selectable variant="reading">
        {describeRecord(record).text}
      </AppText>
      <DeletedChildren deletedItem={deletedItem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
