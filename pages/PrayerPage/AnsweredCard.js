import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePrayerRequest} from '../../data/stores/prayerHooks';
import {formatRelativeDate} from '../../logic/dates/formatDates';
import {describePrayerDuration} from '../../logic/prayer/answeredPrayers';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';

export default function AnsweredCard({requestId}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();
  const request = usePrayerRequest(requestId);

  if (request?.status !== 'answered') {
    return null;
  }
  const duration = describePrayerDuration(request);
  return (
    <Card testID="prayerPage.answeredCard" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('AnsweredPrayer', {requestId})}
        style={styles.content}>
        <AdaptiveRow gap={SPACING.xs}>
          <AppText variant="captionStrong" color="accent" style={styles.name}>
            {request.personName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatRelativeDate(request.answeredAt, localDate)}
          </AppText>
        </AdaptiveRow>
        <AppText variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
          {request.text}
        </AppText>
        {request.answerText !== '' && (
          <AppText variant="excerpt" numberOfLines={isLargeText ? 6 : 3}>
            {request.answerText}
          </AppText>
        )}
        {duration && (
          <AppText variant="caption" color="textMuted">
            {duration}
          </AppText>
        )}
      </Touchable>
      <ConflictNotice
        type="prayerAnswer"
        id={requestId}
        style={styles.notice}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md, padding: 0},
  content: {gap: SPACING.xs, padding: SPACING.lg},
  name: {flexGrow: 1, flexShrink: 1},
  notice: {margin: SPACING.lg, marginTop: 0},
});
