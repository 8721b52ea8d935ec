import OptionRow from '../../components/cards/OptionRow';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {
  addVerseToCollection,
  removeVerseFromCollection,
} from '../../data/stores/collectionActions';
import {useRecord} from '../../data/stores/recordHooks';
import {createMembershipId} from '../../logic/verses/collections';

/** A checkbox row that adds the verse to the collection or removes it. */
export default function MembershipRow({collectionId, verseId, ...rowProps}) {
  const stores = useStores();
  const runAction = useAction();
  const isMember = Boolean(
    useRecord(
      'collectionMembership',
      createMembershipId(collectionId, verseId),
    ),
  );
  const updateMembership = isMember
    ? removeVerseFromCollection
    : addVerseToCollection;

  return (
    <OptionRow
      role="checkbox"
      isSelected={isMember}
      onPress={() =>
        runAction(() => updateMembership(stores, collectionId, verseId))
      }
      {...rowProps}
    />
  );
}
