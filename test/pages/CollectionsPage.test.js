import {fireEvent, screen} from '@testing-library/react-native';

import {createImportedSchedule} from '../../logic/memorization/reviewSchedule';
import {
  createCollectionRecords,
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderRoute} from '../renderRoute';

const learningVerse = createVerseRecord('John 11:35', {
  createdAt: '2027-01-05T12:00:00.000Z',
});
const dueVerse = createVerseRecord('Psalm 46:1');
const schedule = createImportedSchedule({
  intervalDays: 3,
  dueDate: '2027-01-08',
});
const SAVED_RECORDS = [
  learningVerse,
  dueVerse,
  createMemorizationRecord(dueVerse, schedule),
];
const LEARNING_LABEL = 'John 11:35, Learning';

function renderVerseDetail({id: verseId}) {
  return renderRoute(
    {name: 'VerseDetail', params: {verseId}},
    {records: SAVED_RECORDS},
  );
}

function getRowLabels(testID = 'versesPage.savedVerse') {
  return screen
    .queryAllByTestId(testID)
    .map(row => row.props.accessibilityLabel);
}

describe('collections', () => {
  function renderCollection() {
    return renderRoute(
      {name: 'Collection', params: {collectionId: 'Comfort'}},
      {
        records: [
          ...SAVED_RECORDS,
          ...createCollectionRecords('Comfort', [dueVerse]),
        ],
      },
    );
  }

  it('opens a collection that is created empty', async () => {
    const app = await renderRoute({name: 'CollectionEditor'});

    fireEvent.changeText(screen.getByLabelText('Name'), 'Advent');
    await app.pressButton('Save');

    expect(
      await screen.findByRole('heading', {name: 'Advent'}),
    ).toBeOnTheScreen();
  });

  it('adds a verse to a collection that is created from it', async () => {
    const app = await renderVerseDetail(learningVerse);

    await app.pressButton('Collections, None');
    await app.pressButton('New collection');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Short');
    await app.pressButton('Save');

    expect(await screen.findByRole('checkbox', {name: 'Short'})).toBeChecked();
  });

  it('lists a verse that is chosen for the collection', async () => {
    const app = await renderCollection();

    await app.pressButton('Choose verses');
    await app.pressControl('checkbox', 'John 11:35');
    await app.pressButton('Done');

    expect(getRowLabels()).toContain(LEARNING_LABEL);
  });

  it('renames a collection', async () => {
    const app = await renderCollection();

    await app.pressButton('Collection options');
    await app.pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Refuge');
    await app.pressButton('Save');

    expect(
      await screen.findByRole('heading', {name: 'Refuge'}),
    ).toBeOnTheScreen();
  });

  it('says that a collection was deleted elsewhere', async () => {
    await renderRoute({name: 'Collection', params: {collectionId: 'Comfort'}});

    expect(
      await screen.findByText('This collection has been deleted'),
    ).toBeOnTheScreen();
  });

  it('saves every verse of a starter set', async () => {
    const app = await renderRoute({name: 'Collections'});

    await app.pressButton('The “I Am” Sayings');
    await app.pressButton('Add all 7 verses');

    expect(
      await screen.findByText('0 memorized · 7 learning'),
    ).toBeOnTheScreen();
  });
});
