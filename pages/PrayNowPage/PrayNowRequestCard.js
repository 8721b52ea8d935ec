import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {useIsNarrow} from '../../components/layout/useIsNarrow';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {describeCreationDate} from '../../logic/prayer/prayerLabels';
import {SPACING} from '../../styles/spacing';
import RequestDetails from '../PrayerPage/RequestDetails';

export default function PrayNowRequestCard({request}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <RequestDetails request={request} />
      <AdaptiveRow>
        <AppText variant="caption" color="textMuted" style={styles.date}>
          {describeCreationDate(request)}
        </AppText>
        <Button
          isCompact
          variant="soft"
          icon={isNarrow ? undefined : 'task-alt'}
          label={translate('prayer.markAnswered')}
          aria-label={translate('prayNowPage.markAnswered', {
            text: request.text,
          })}
          onPress={() =>
            navigation.navigate('MarkAnswered', {requestId: request.id})
          }
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, marginTop: SPACING.md},
  date: {flexGrow: 1, flexShrink: 1},
});
