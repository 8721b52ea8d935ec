import {StyleSheet} from 'react-native';

import Card from '../../components/cards/Card';
import SceneBanner from '../../components/scenes/SceneBanner';
import AppText from '../../components/text/AppText';
import {formatDate} from '../../logic/dates/formatDates';
import {translate} from '../../logic/localization/translate';
import {describePrayerDuration} from '../../logic/prayer/answeredPrayers';
import {describeCreationDate} from '../../logic/prayer/prayerLabels';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import RequestDetails from '../PrayerPage/RequestDetails';

export default function AnswerDetails({request}) {
  const answeredDate = formatDate(request.answeredAt, 'shortDate');

  return (
    <>
      <SceneBanner
        title={request.personName}
        caption={describePrayerDuration(request)}
      />
      <Card style={styles.card}>
        <AppText variant="overline" color="textMuted">
          {describeCreationDate(request)}
        </AppText>
        <RequestDetails request={request} />
      </Card>
      <Card variant="soft" style={styles.card}>
        <AppText variant="overline" color="accent">
          {translate('answeredPrayerPage.answeredOn', {date: answeredDate})}
        </AppText>
        {request.answerText !== '' && (
          <AppText variant="reading">{request.answerText}</AppText>
        )}
      </Card>
      <ConflictNotice type="prayerAnswer" id={request.id} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
