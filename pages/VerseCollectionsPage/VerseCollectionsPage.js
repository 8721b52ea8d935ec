import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import SkeletonCards from '../../components/layout/SkeletonCards';
import Sheet from '../../components/popups/Sheet';
import AppText from '../../components/text/AppText';
import {useRecords} from '../../data/stores/recordHooks';
import {translate} from '../../logic/localization/translate';
import {sortCollections} from '../../logic/verses/collections';
import MembershipRow from './MembershipRow';

/** Chooses the collections that hold one verse. */
export default function VerseCollectionsPage({route}) {
  const navigation = useNavigation();
  const {verseId} = route.params;
  const collections = useRecords('collection');

  return (
    <Sheet
      testID="verseCollectionsPage"
      title={translate('collectionsPage.title')}
      onClose={navigation.goBack}
      footer={
        <Button
          variant="soft"
          icon="add"
          label={translate('collectionsPage.create')}
          onPress={() =>
            navigation.navigate('CollectionEditor', {verseIds: [verseId]})
          }
        />
      }>
      {!collections && <SkeletonCards cardCount={1} />}
      {collections?.length > 0 && (
        <ListGroup>
          {sortCollections(collections).map(({id, name}) => (
            <MembershipRow
              key={id}
              collectionId={id}
              verseId={verseId}
              label={name}
            />
          ))}
        </ListGroup>
      )}
      {collections?.length === 0 && (
        <AppText variant="subtitle" color="textMuted">
          {translate('verseCollectionsPage.empty')}
        </AppText>
      )}
    </Sheet>
  );
}
