import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/cards/ListRow';
import {usePrayerRequest} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';

export default function VerseRequestRow({requestId}) {
  const navigation = useNavigation();
  const request = usePrayerRequest(requestId);

  if (!request) {
    return null;
  }
  const isAnswered = request.status === 'answered';
  return (
    <ListRow
      icon={isAnswered ? 'task-alt' : 'volunteer-activism'}
      label={request.text}
      description={request.personName}
      value={isAnswered && translate('prayerPage.segments.answered')}
      onPress={() =>
        navigation.navigate(isAnswered ? 'AnsweredPrayer' : 'PrayerRequest', {
          requestId,
        })
      }
    />
  );
}
