import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import Button from '../../components/buttons/Button';
import {useRecords} from '../../data/stores/recordHooks';
import {translate} from '../../logic/localization/translate';
import {addHeading} from '../../logic/prayer/prayerRows';
import {sortBlessings} from '../../logic/prayer/sortBlessings';
import ListPlaceholder from './ListPlaceholder';
import PrayerRowList from './PrayerRowList';

export default function BlessingList({header}) {
  const navigation = useNavigation();
  const blessings = useRecords('blessing');
  const rows = useMemo(
    () => blessings && addHeading('blessings', sortBlessings(blessings)),
    [blessings],
  );

  if (!blessings?.length) {
    return (
      <ListPlaceholder
        header={header}
        isLoading={!blessings}
        segment="blessings">
        <Button
          label={translate('prayer.addBlessing')}
          onPress={() => navigation.navigate('BlessingEditor')}
        />
      </ListPlaceholder>
    );
  }
  return <PrayerRowList rows={rows} header={header} />;
}
