import {useNavigation} from '@react-navigation/native';

import IconButton from '../../components/buttons/IconButton';
import {translate} from '../../logic/localization/translate';

export default function SearchButton() {
  const navigation = useNavigation();

  function openSearch() {
    const {routeNames: tabNames, index} = navigation.getParent().getState();
    navigation.navigate('Search', {tabName: tabNames[index]});
  }

  return (
    <IconButton
      icon="search"
      variant="surface"
      label={translate('actions.search')}
      onPress={openSearch}
    />
  );
}
