import {useNavigation} from '@react-navigation/native';

import ActionCard from '../../components/cards/ActionCard';
import IconTile from '../../components/text/IconTile';
import {useLocalDate} from '../../data/stores/clockStore';
import {useDeviceValue} from '../../data/stores/deviceStore';
import {translate} from '../../logic/localization/translate';
import {getQuietTimeStatus} from '../../logic/quietTime/quietTimeSteps';

export default function QuietTimeCard() {
  const navigation = useNavigation();
  const status = getQuietTimeStatus(
    useDeviceValue('quietTime'),
    useLocalDate(),
  );

  return (
    <ActionCard
      testID="todayPage.quietTimeCard"
      leading={
        <IconTile name={status === 'finished' ? 'check' : 'spa'} size={46} />
      }
      title={translate('quietTimePage.title')}
      subtitle={translate(`quietTimePage.card.${status}.subtitle`)}
      action={{
        label: translate(`quietTimePage.card.${status}.label`),
        'aria-label': translate(`quietTimePage.card.${status}.spokenLabel`),
        onPress: () => navigation.navigate('QuietTime'),
      }}
    />
  );
}
