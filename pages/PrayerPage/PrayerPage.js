import {useState} from 'react';
import {StyleSheet} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import TabHeader from '../../components/layout/TabHeader';
import {usePopups} from '../../components/popups/PopupContext';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import SearchButton from '../SearchPage/SearchButton';
import AnsweredList from './AnsweredList';
import BlessingList from './BlessingList';
import PeopleList from './PeopleList';
import PrayerCelebration from './PrayerCelebration';

const LISTS_BY_SEGMENT = {
  people: PeopleList,
  answered: AnsweredList,
  blessings: BlessingList,
};

const ADD_MENU_ITEMS = [
  {
    labelKey: 'prayer.addPerson',
    icon: 'person-add',
    routeName: 'PersonEditor',
    segment: 'people',
  },
  {
    labelKey: 'prayer.addRequest',
    icon: 'volunteer-activism',
    routeName: 'RequestEditor',
    segment: 'people',
  },
  {
    labelKey: 'prayer.addBlessing',
    icon: 'wb-sunny',
    routeName: 'BlessingEditor',
    segment: 'blessings',
  },
];

export default function PrayerPage({navigation}) {
  const {showMenu} = usePopups();
  const isLargeText = useIsLargeText();
  const [selectedSegment, setSelectedSegment] = useState('people');

  function showAddMenu() {
    showMenu({
      title: translate('prayerPage.add'),
      items: ADD_MENU_ITEMS.map(({labelKey, icon, routeName, segment}) => ({
        label: translate(labelKey),
        icon,
        onPress: () => {
          setSelectedSegment(segment);
          navigation.navigate(routeName);
        },
      })),
    });
  }

  const List = LISTS_BY_SEGMENT[selectedSegment];
  const segmentedControl = (
    <SegmentedControl
      options={Object.keys(LISTS_BY_SEGMENT).map(value => ({
        value,
        label: translate(`prayerPage.segments.${value}`),
      }))}
      value={selectedSegment}
      onChange={setSelectedSegment}
      style={styles.segmentedControl}
    />
  );

  return (
    <Page testID="prayerPage">
      <TabHeader title={translate('prayerPage.title')}>
        <SearchButton />
        <IconButton
          icon="add"
          variant="filled"
          label={translate('prayerPage.add')}
          onPress={showAddMenu}
        />
      </TabHeader>
      {!isLargeText && <Column>{segmentedControl}</Column>}
      <List
        header={isLargeText ? segmentedControl : null}
        onShowPeople={() => setSelectedSegment('people')}
      />
      <PrayerCelebration />
    </Page>
  );
}

const styles = StyleSheet.create({
  segmentedControl: {marginBottom: SPACING.md, marginTop: SPACING.xs},
});
