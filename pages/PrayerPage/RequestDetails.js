import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import PassageQuote from './PassageQuote';

/** A request's whole text, its notes and its verse. */
export default function RequestDetails({request}) {
  return (
    <View style={styles.details}>
      <AppText variant="heroLong">{request.text}</AppText>
      {Boolean(request.notes) && (
        <AppText variant="subtitle" color="textMuted">
          {request.notes}
        </AppText>
      )}
      {request.passage && <PassageQuote passage={request.passage} />}
      <ConflictNotice type="prayerRequest" id={request.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: {gap: SPACING.sm},
});
