import {act, screen} from '@testing-library/react-native';

import {createFakeLinks} from '../../dev/fakes/createFakeLinks';
import {createTestStorage} from '../factories/createTestStorage';
import {
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderApp} from '../renderApp';

describe('a failed read at launch', () => {
  async function renderWithFailedRead() {
    const storage = createTestStorage({deviceValues: {isOnboarded: true}});
    jest
      .spyOn(storage.records, 'getItem')
      .mockRejectedValueOnce(new Error('database is locked'));
    return {storage, app: await renderApp({services: {storage}})};
  }

  it('writes nothing', async () => {
    const {storage} = await renderWithFailedRead();

    expect(storage.records.getSnapshot()).toEqual({});
  });

  it('opens Today on Try Again', async () => {
    const {app} = await renderWithFailedRead();

    await app.pressButton('Try Again');

    expect(await screen.findByTestId('todayPage')).toBeOnTheScreen();
  });
});

it('asks for an update when a newer release wrote the data', async () => {
  const storage = createTestStorage();
  await storage.records.setItem('meta:formatVersion', '99');

  await renderApp({services: {storage}});

  expect(
    screen.getByText('Update Lamplit to open your data'),
  ).toBeOnTheScreen();
});

describe('links', () => {
  it('opens the screen of the link that started the app', async () => {
    await renderApp({
      services: {links: createFakeLinks({initialUrl: 'lamplit://practice'})},
    });

    expect(await screen.findByTestId('practicePage')).toBeOnTheScreen();
  });

  it('restarts a practice that was left open', async () => {
    const verse = createVerseRecord('John 11:35');
    const links = createFakeLinks({initialUrl: 'lamplit://practice'});
    const app = await renderApp({
      records: [verse, createMemorizationRecord(verse)],
      services: {links},
    });
    await app.pressButton('Reveal');

    await act(async () => links.openLink('lamplit://practice'));

    expect(
      await screen.findByRole('button', {name: 'Reveal'}),
    ).toBeOnTheScreen();
  });

  it('returns to Today on an unknown link', async () => {
    const app = await renderApp();
    await app.openTab('Settings');

    await act(async () => app.services.links.openLink('lamplit://erase'));

    expect(await screen.findByTestId('todayPage')).toBeOnTheScreen();
  });
});
