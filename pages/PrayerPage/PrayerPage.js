import {useState} from 'react';
import {StyleSheet} from 'react-native';

import SegmentedControl from '../../components/inputs/SegmentedControl';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import TabHeader from '../../components/layout/TabHeader';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import SearchButton from '../SearchPage/SearchButton';
import AddMenuButton from './AddMenuButton';
import AnsweredList from './AnsweredList';
import BlessingList from './BlessingList';
import PeopleList from './PeopleList';
import PrayerCelebration from './PrayerCelebration';

const LISTS_BY_SEGMENT = {
  people: PeopleList,
  answered: AnsweredList,
  blessings: BlessingList,
};

export default function PrayerPage() {
  const isLargeText = useIsLargeText();
  const [selectedSegment, setSelectedSegment] = useState('people');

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
        <AddMenuButton onSelectSegment={setSelectedSegment} />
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
