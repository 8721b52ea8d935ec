import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/cards/ListRow';
import {useVerseCollections} from '../../data/stores/collectionHooks';
import {translate} from '../../logic/localization/translate';

export default function CollectionsRow({verseId}) {
  const navigation = useNavigation();
  const collections = useVerseCollections(verseId)?.filter(
    ({hasVerse}) => hasVerse,
  );

  return (
    <ListRow
      icon="collections-bookmark"
      label={translate('collectionsPage.title')}
      value={
        collections &&
        translate('verseDetailPage.collectionCount', {
          count: collections.length,
          name: collections[0]?.name,
        })
      }
      onPress={() => navigation.navigate('VerseCollections', {verseId})}
    />
  );
}
