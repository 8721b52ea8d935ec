import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import ProgressRing from '../../components/layout/ProgressRing';
import AppText from '../../components/text/AppText';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePersonProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {describePerson, getInitial} from '../../logic/prayer/prayerLabels';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {FONT_FAMILIES} from '../../styles/typography';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import PrayForAllButton from './PrayForAllButton';

// Beyond these limits a name has no room beside the button.
const MIN_INLINE_WIDTH_PER_FONT_SCALE = 330;
const MAX_INLINE_NAME_LENGTH = 28;

/** The top of a person's card: the ring, the name and the main action. */
export default function PersonRow({person}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();
  const {width, fontScale} = useWindowDimensions();
  const {lastPrayedDate, prayedCount, requestCount, unprayedRequestIds} =
    usePersonProgress(person);
  const {id: personId, name} = person;
  const description = describePerson(person, lastPrayedDate, localDate);
  const hasRequests = requestCount > 0;
  const hasRoomForLabel =
    width / fontScale >= MIN_INLINE_WIDTH_PER_FONT_SCALE &&
    name.length <= MAX_INLINE_NAME_LENGTH;
  const isInline = !isLargeText && (hasRoomForLabel || !hasRequests);

  return (
    <View testID="prayerPage.personRow" style={styles.container}>
      <View style={[styles.content, isInline && styles.row]}>
        <Touchable
          aria-label={`${name}, ${description}`}
          accessibilityHint={
            hasRequests
              ? translate('prayerPage.personProgress', {
                  prayedCount,
                  requestCount,
                })
              : undefined
          }
          onPress={() => navigation.navigate('Person', {personId})}
          style={[styles.summary, !isLargeText && styles.row]}>
          <ProgressRing
            key={personId}
            progress={hasRequests ? prayedCount / requestCount : 0}>
            <AppText variant="gridLabel" color="accent" style={styles.initial}>
              {getInitial(name)}
            </AppText>
          </ProgressRing>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          </View>
        </Touchable>
        {hasRequests ? (
          <PrayForAllButton
            name={name}
            unprayedRequestIds={unprayedRequestIds}
          />
        ) : (
          <IconButton
            icon="add"
            variant="soft"
            label={translate('prayer.addRequestFor', {name})}
            onPress={() => navigation.navigate('RequestEditor', {personId})}
          />
        )}
      </View>
      <ConflictNotice type="person" id={personId} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {gap: SPACING.sm},
  row: {alignItems: 'center', flexDirection: 'row'},
  summary: {flexGrow: 1, flexShrink: 1, gap: SPACING.md},
  initial: {fontFamily: FONT_FAMILIES.serifSemiBold},
  text: {flexShrink: 1},
});
