import {fireEvent, screen} from '@testing-library/react-native';

import {createCollectionRecords} from '../factories/verseRecords';
import {renderRoute} from '../renderRoute';
import {
  dueVerse,
  getRowLabels,
  LEARNING_LABEL,
  learningVerse,
  renderVerseDetail,
  SAVED_RECORDS,
} from '../savedVerses';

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
