import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePrayerList} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {createPeopleRows} from '../../logic/prayer/prayerRows';
import {SPACING} from '../../styles/spacing';
import DailyProgressRow from './DailyProgressRow';
import ListPlaceholder from './ListPlaceholder';
import PeopleSkeleton from './PeopleSkeleton';
import PrayerRowList from './PrayerRowList';
import WeeklyScheduleOffer from './WeeklyScheduleOffer';

export default function PeopleList({header}) {
  const navigation = useNavigation();
  const people = usePrayerList();
  const localDate = useLocalDate();
  const rows = useMemo(
    () => people && createPeopleRows(people, localDate),
    [people, localDate],
  );

  if (!people?.length) {
    return (
      <ListPlaceholder
        header={header}
        isLoading={!people}
        skeleton={<PeopleSkeleton />}
        segment="people">
        <Button
          label={translate('prayer.addPerson')}
          onPress={() => navigation.navigate('PersonEditor')}
        />
        <Button
          variant="soft"
          label={translate('prayerPage.importList')}
          onPress={() => navigation.navigate('Import')}
        />
      </ListPlaceholder>
    );
  }

  return (
    <PrayerRowList
      rows={rows}
      header={
        <View style={styles.header}>
          {header}
          <DailyProgressRow people={people} />
          <WeeklyScheduleOffer people={people} />
        </View>
      }
      footer={
        people.length > 1 && (
          <Button
            isCompact
            variant="text"
            icon="swap-vert"
            label={translate('reorderPeoplePage.title')}
            onPress={() => navigation.navigate('ReorderPeople')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.md},
});
