import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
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
    <Card testID="prayerPage.blessingCard" style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('BlessingEditor', {blessingId: blessing.id})
        }
        style={styles.content}>
        {!isLargeText && <IconTile name="wb-sunny" size={40} />}
        <View style={styles.text}>
          <AppText variant="excerpt">{blessing.text}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatRelativeDate(blessing.date, localDate)}
          </AppText>
        </View>
      </Touchable>
      <ConflictNotice type="blessing" id={blessing.id} style={styles.notice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md, padding: 0},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: {flexShrink: 1, gap: 2},
  notice: {margin: SPACING.lg, marginTop: 0},
});
