import {useNavigation} from '@react-navigation/native';

import ActionCard from '../../components/cards/ActionCard';
import IconTile from '../../components/text/IconTile';
import {usePrayerList} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';

/** Replaces the daily progress while nobody is on today's list. */
export default function PrayerInvitation() {
  const navigation = useNavigation();
  const hasPeople = usePrayerList().length > 0;
  const textKey = hasPeople
    ? 'todayPrayer.nobodyScheduled'
    : 'todayPrayer.firstDay';

  return (
    <ActionCard
      leading={<IconTile name="volunteer-activism" size={46} />}
      title={translate(`${textKey}.title`)}
      subtitle={translate(`${textKey}.subtitle`)}
      action={{
        label: translate('todayPrayer.add'),
        'aria-label': translate('todayPrayer.addLabel'),
        onPress: () => navigation.navigate('RequestEditor'),
      }}
    />
  );
}
