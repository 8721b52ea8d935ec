import {screen} from '@testing-library/react-native';

import {
  createFakeCloudAccount,
  createFakeCloudSync,
} from '../../dev/fakes/createFakeCloudSync';
import {createConflictCopy} from '../../logic/records/conflictCopies';
import {getCloudText} from '../factories/createSyncDevice';
import {BLESSING, PERSON, REQUEST} from '../factories/syncRecords';
import {renderApp} from '../renderApp';

async function openSettingsRow(rowName, {records, now, ...cloudOptions} = {}) {
  const cloudSync = createFakeCloudSync(cloudOptions);
  const app = await renderApp({records, now, services: {cloudSync}});
  await app.openTab('Settings');
  await app.pressButton(rowName);
  return {...app, cloudSync};
}

function openSyncPage(options) {
  return openSettingsRow(/ sync, /, options);
}

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

describe('sync status', () => {
  it('says that the data is local while signed out', async () => {
    await openSyncPage();

    expect(getHeading('Saved on this phone only')).toBeOnTheScreen();
  });

  it('is up to date, with the time, after Try Again succeeds', async () => {
    const app = await openSyncPage({
      account: createFakeCloudAccount(),
      errorCode: 'failed',
    });
    app.cloudSync.conditions.errorCode = null;

    await app.pressButton('Try Again');

    expect(getHeading('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('Today at 7:05 AM')).toBeOnTheScreen();
  });

  it('asks for an update when another device’s file has a newer format', async () => {
    const account = createFakeCloudAccount();
    account.files.set('tablet-0-1.json', '{"formatVersion":2}');

    await openSyncPage({account});

    expect(screen.getByText(/Update the app on this phone/)).toBeOnTheScreen();
  });

  it('asks before uploading to another Google account', async () => {
    const selectedAccount = createFakeCloudAccount('naomi@example.com');
    const app = await openSyncPage({
      provider: 'googleDrive',
      account: createFakeCloudAccount(),
      selectedAccount,
    });

    await app.pressButton('Disconnect Google Drive');
    await app.pressButton('Disconnect');
    await app.pressButton('Connect Google Drive');

    expect(getHeading('This is a different account')).toBeOnTheScreen();
    expect(selectedAccount.files.size).toBe(0);
  });

  it.each(['active', 'background'])(
    'syncs when the app becomes %s',
    async appState => {
      const account = createFakeCloudAccount();
      const {device, services} = await renderApp({records: [BLESSING]});
      services.cloudSync.conditions.account = account;

      await device.setAppState(appState);
      await device.advanceTime(0);

      expect(getCloudText(account)).toContain('Rain at last');
    },
  );
});

describe('conflicts', () => {
  const records = [
    PERSON,
    REQUEST,
    createConflictCopy({
      ...REQUEST,
      text: 'A job near home',
      updatedBy: 'tablet',
    }),
  ];

  it('shows both versions from the list under the status', async () => {
    const app = await openSyncPage({records});

    await app.pressButton('Prayer request, A job near home');

    expect(screen.getByText('A new job')).toBeOnTheScreen();
    expect(screen.getByText('A job near home')).toBeOnTheScreen();
  });

  it('resolves a conflict from the item that it belongs to', async () => {
    const app = await renderApp({records});
    await app.openTab('Prayer');

    await app.pressButton('Review another version');
    await app.pressButton('Keep the other');

    expect(
      screen.getByRole('checkbox', {name: /A job near home/}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Review another version')).toBeNull();
  });
});

describe('Recently Deleted', () => {
  const records = [{...BLESSING, deletedAt: '2027-01-01T12:00:00.000Z'}];

  it('restores a blessing to its list', async () => {
    const app = await openSettingsRow(/^Recently Deleted/i, {records});

    await app.pressButton('Blessing, Rain at last, 23 days left');
    await app.pressButton('Restore');
    await app.openTab('Prayer');
    await app.pressControl('radio', 'Blessings');

    expect(screen.getByText('Rain at last')).toBeOnTheScreen();
  });

  it('is empty after Delete all for good', async () => {
    const app = await openSettingsRow(/^Recently Deleted/i, {records});

    await app.pressButton('Delete all for good');
    await app.pressButton('Delete for good');

    expect(getHeading('Nothing deleted lately')).toBeOnTheScreen();
  });

  it('purges expired text shortly after launch', async () => {
    const {device, services} = await renderApp({
      records,
      now: '2027-02-01T07:05:00',
    });

    await device.advanceTime(10000);

    expect(
      await services.storage.records.getItem('blessing:rain'),
    ).not.toContain('Rain at last');
  });
});

describe('Erase all data', () => {
  it('says that it reaches synced devices before it erases anything', async () => {
    const app = await openSettingsRow('Erase all data', {records: [BLESSING]});

    await app.pressButton('Erase everything');

    expect(screen.getByText(/on all your synced devices/)).toBeOnTheScreen();
    expect(
      await app.services.storage.records.getItem('blessing:rain'),
    ).toContain('Rain at last');
  });

  it('says that the cloud still has the data after an offline erase', async () => {
    const app = await openSettingsRow('Erase all data', {
      account: createFakeCloudAccount(),
      errorCode: 'offline',
    });

    await app.pressButton('Erase everything');
    await app.pressButton('Erase');

    expect(
      screen.getByText(/Sync to erase it from iCloud too/),
    ).toBeOnTheScreen();
  });
});
