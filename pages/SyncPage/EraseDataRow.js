import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/cards/ListRow';
import {translate} from '../../logic/localization/translate';

export default function EraseDataRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      isDestructive
      icon="delete-forever"
      label={translate('eraseDataPage.title')}
      onPress={() => navigation.navigate('EraseData')}
    />
  );
}
