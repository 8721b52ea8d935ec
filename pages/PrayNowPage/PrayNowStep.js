import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import PageFooter from '../../components/layout/PageFooter';
import PageList from '../../components/layout/PageList';
import SceneBanner from '../../components/scenes/SceneBanner';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePersonProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {describeLastPrayed} from '../../logic/prayer/prayerLabels';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import PrayNowRequestCard from './PrayNowRequestCard';

const getRequestKey = request => request.id;

function renderRequest({item: request}) {
  return <PrayNowRequestCard request={request} />;
}

export default function PrayNowStep({session}) {
  const {person, position, personCount} = session;
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();
  const {lastPrayedDate, unprayedRequestIds} = usePersonProgress(person);
  const positionText = translate('prayer.position', {position, personCount});
  useAnnouncement(`${person.name}, ${positionText}`);

  const secondaryButtons = (
    <>
      <IconButton
        icon="undo"
        variant="soft"
        label={translate('prayNowPage.undoStep')}
        disabled={position === 1}
        onPress={session.undoLastStep}
        style={styles.undoButton}
      />
      <Button
        variant="soft"
        label={translate('actions.skip')}
        aria-label={translate('prayNowPage.skipPerson', {name: person.name})}
        onPress={session.skipPerson}
        style={styles.skipButton}
      />
    </>
  );

  return (
    <>
      <PageList
        data={person.openRequests}
        keyExtractor={getRequestKey}
        renderItem={renderRequest}
        ListHeaderComponent={
          <SceneBanner
            overline={positionText}
            title={person.name}
            caption={describeLastPrayed(lastPrayedDate, localDate)}
          />
        }
        ListFooterComponent={
          <View style={styles.listFooter}>
            <Button
              variant="text"
              icon="add"
              label={translate('prayer.addRequest')}
              onPress={() =>
                navigation.navigate('RequestEditor', {personId: person.id})
              }
            />
            {isLargeText && (
              <View style={styles.actions}>{secondaryButtons}</View>
            )}
          </View>
        }
      />
      <PageFooter>
        <View style={styles.actions}>
          {!isLargeText && secondaryButtons}
          <Button
            icon="check"
            label={translate('prayer.prayed')}
            aria-label={translate('prayer.prayedFor', {name: person.name})}
            onPress={() => session.prayAndAdvance(unprayedRequestIds)}
            style={styles.prayButton}
          />
        </View>
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  listFooter: {gap: SPACING.sm, paddingTop: SPACING.sm},
  actions: {flexDirection: 'row', gap: SPACING.sm},
  undoButton: {width: 52},
  skipButton: {flexGrow: 1},
  prayButton: {flexGrow: 3},
});
