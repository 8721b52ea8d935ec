import {useNavigation} from '@react-navigation/native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import starterSets from '../../data/content/starterSets.json';
import {translate} from '../../logic/localization/translate';
import {createStarterCollectionId} from '../../logic/verses/collections';

/** The starter sets that are not among `collections` yet. */
export default function StarterSetGroup({collections}) {
  const navigation = useNavigation();
  const collectionIds = new Set(collections.map(({id}) => id));
  const availableSets = starterSets.filter(
    ({id}) => !collectionIds.has(createStarterCollectionId(id)),
  );

  if (availableSets.length === 0) {
    return null;
  }
  return (
    <ListGroup title={translate('collectionsPage.starterHeading')}>
      {availableSets.map(({id, icon, name, description}) => (
        <ListRow
          key={id}
          icon={icon}
          label={name}
          description={description}
          onPress={() => navigation.navigate('StarterSet', {starterSetId: id})}
        />
      ))}
    </ListGroup>
  );
}
