import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/cards/ListRow';
import {translate} from '../../logic/localization/translate';
import {countVersesByStatus} from '../../logic/verses/verseLists';

export default function CollectionRow({collection: {id, name, verses}}) {
  const navigation = useNavigation();
  const {memorizedCount} = countVersesByStatus(verses);

  return (
    <ListRow
      icon="collections-bookmark"
      label={name}
      description={translate('collectionsPage.progress', {
        memorizedCount,
        count: verses.length,
      })}
      onPress={() => navigation.navigate('Collection', {collectionId: id})}
    />
  );
}
