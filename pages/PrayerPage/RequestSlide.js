import {useNavigation} from '@react-navigation/native';

import {usePrayerRequest} from '../../data/stores/prayerHooks';
import CarouselSlide from './CarouselSlide';
import QuickPrayButton from './QuickPrayButton';

export default function RequestSlide({requestId, width}) {
  const navigation = useNavigation();
  const request = usePrayerRequest(requestId);

  if (!request) {
    return null;
  }
  return (
    <CarouselSlide
      caption={request.personName}
      text={request.text}
      width={width}
      onPress={() => navigation.navigate('PrayerRequest', {requestId})}>
      <QuickPrayButton request={request} isCompact />
    </CarouselSlide>
  );
}
