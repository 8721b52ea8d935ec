import {
  addStarterSet,
  deleteCollection,
} from '../../../data/stores/collectionActions';
import {createTestStores} from '../../factories/createTestStores';
import {readWebPassage} from '../../factories/readWebPassage';
import {
  createCollectionRecords,
  createVerseRecord,
} from '../../factories/verseRecords';
import {readLiveRecords} from '../../readLiveRecords';

const passage = readWebPassage('John 11:35');
const verse = createVerseRecord('John 11:35');

describe('deleteCollection', () => {
  const records = [
    verse,
    ...createCollectionRecords('Short', [verse]),
    ...createCollectionRecords('Comfort', [verse]),
  ];

  it('keeps the verses saved', async () => {
    const stores = await createTestStores({records});

    await deleteCollection(stores, 'Short');

    expect(await readLiveRecords(stores, 'memoryVerse')).toEqual([verse]);
  });

  it('deletes only its own memberships', async () => {
    const stores = await createTestStores({records});

    await deleteCollection(stores, 'Short');

    expect(await readLiveRecords(stores, 'collectionMembership')).toMatchObject(
      [{collectionId: 'Comfort'}],
    );
  });
});

describe('addStarterSet', () => {
  it('makes one collection when a set is added twice', async () => {
    const stores = await createTestStores();
    const starterSet = {id: 'short', name: 'Short verses'};

    await addStarterSet(stores, starterSet, [passage]);
    await addStarterSet(stores, starterSet, [passage]);

    expect(await readLiveRecords(stores, 'collection')).toMatchObject([
      {name: 'Short verses'},
    ]);
  });
});
