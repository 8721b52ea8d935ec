import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePersonProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {describePerson} from '../../logic/prayer/prayerLabels';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import PersonRing from './PersonRing';
import PrayForAllButton from './PrayForAllButton';

/** The top of a person's card: the ring, the name and the main action. */
export default function PersonRow({person}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();
  const {lastPrayedDate, prayedCount, requestCount} = usePersonProgress(person);
  const description = describePerson(person, lastPrayedDate, localDate);

  return (
    <View testID="prayerPage.personRow">
      <AdaptiveRow style={styles.row}>
        <Touchable
          aria-label={`${person.name}, ${description}`}
          accessibilityHint={
            requestCount > 0
              ? translate('prayerPage.personProgress', {
                  prayedCount,
                  requestCount,
                })
              : undefined
          }
          onPress={() => navigation.navigate('Person', {personId: person.id})}
          style={[styles.summary, !isLargeText && styles.inlineSummary]}>
          <PersonRing key={person.id} person={person} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{person.name}</AppText>
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          </View>
        </Touchable>
        {requestCount > 0 ? (
          <PrayForAllButton person={person} />
        ) : (
          <IconButton
            icon="add"
            variant="soft"
            label={translate('prayer.addRequestFor', {name: person.name})}
            onPress={() =>
              navigation.navigate('RequestEditor', {personId: person.id})
            }
          />
        )}
      </AdaptiveRow>
      <ConflictNotice type="person" id={person.id} style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  summary: {flexGrow: 1, flexShrink: 1, gap: SPACING.md},
  inlineSummary: {alignItems: 'center', flexDirection: 'row'},
  text: {flexShrink: 1},
  notice: {marginBottom: SPACING.md, marginHorizontal: SPACING.lg},
});
