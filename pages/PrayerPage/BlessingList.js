import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import Button from '../../components/buttons/Button';
import GroupHeading from '../../components/layout/GroupHeading';
import PageList from '../../components/layout/PageList';
import {useRecords} from '../../data/stores/recordHooks';
import {translate} from '../../logic/localization/translate';
import {sortBlessings} from '../../logic/prayer/sortBlessings';
import BlessingCard from './BlessingCard';
import ListPlaceholder from './ListPlaceholder';

const getBlessingKey = blessing => blessing.id;

function renderBlessing({item: blessing}) {
  return <BlessingCard blessing={blessing} />;
}

export default function BlessingList({header}) {
  const navigation = useNavigation();
  const blessings = useRecords('blessing');
  const sortedBlessings = useMemo(
    () => blessings && sortBlessings(blessings),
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
  return (
    <PageList
      data={sortedBlessings}
      keyExtractor={getBlessingKey}
      renderItem={renderBlessing}
      ListHeaderComponent={
        <>
          {header}
          <GroupHeading
            title={translate('prayerPage.blessingCount', {
              count: blessings.length,
            })}
          />
        </>
      }
    />
  );
}
