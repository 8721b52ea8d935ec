import {useNavigation} from '@react-navigation/native';

import IconTile from '../../components/text/IconTile';
import {useLocalDate} from '../../data/stores/clockStore';
import {useRecord} from '../../data/stores/recordHooks';
import {formatRelativeDate} from '../../logic/dates/formatDates';
import {translate} from '../../logic/localization/translate';
import CarouselSlide from './CarouselSlide';

export default function BlessingSlide({blessingId, width}) {
  const navigation = useNavigation();
  const blessing = useRecord('blessing', blessingId);
  const localDate = useLocalDate();

  if (!blessing) {
    return null;
  }
  return (
    <CarouselSlide
      caption={translate('todayPrayer.blessingCaption', {
        date: formatRelativeDate(blessing.date, localDate),
      })}
      text={blessing.text}
      width={width}
      onPress={() => navigation.navigate('BlessingEditor', {blessingId})}>
      <IconTile name="wb-sunny" size={40} />
    </CarouselSlide>
  );
}
