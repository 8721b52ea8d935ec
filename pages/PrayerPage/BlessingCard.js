import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import IconTile from '../../components/text/IconTile';
import {useLocalDate} from '../../data/stores/clockStore';
import {formatRelativeDate} from '../../logic/dates/formatDates';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';

export default function BlessingCard({blessing}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();

  return (
    <View testID="prayerPage.blessingCard" style={styles.item}>
      <Card
        onPress={() =>
          navigation.navigate('BlessingEditor', {blessingId: blessing.id})
        }
        style={styles.card}>
        {!isLargeText && <IconTile name="wb-sunny" size={40} />}
        <View style={styles.text}>
          <AppText variant="excerpt">{blessing.text}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatRelativeDate(blessing.date, localDate)}
          </AppText>
        </View>
      </Card>
      <ConflictNotice type="blessing" id={blessing.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {gap: SPACING.sm, paddingBottom: SPACING.md},
  card: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  text: {flexShrink: 1, gap: 2},
});
