const {openTab, pressButton} = require('../fixtures');
const {openRecentlyDeleted, triggerSync} = require('../syncSteps');

async function openSyncPage(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^(iCloud|Google Drive) sync/);
}

async function connectDrive(page) {
  await openSyncPage(page);
  await pressButton(page, 'Connect Google Drive');
}

async function openErasePage(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Erase all data');
}

/** `buttonNames` are pressed in order after `openPage`. */
function createState(name, cloudScenario, openPage, ...buttonNames) {
  return {
    name: `sync.${name}`,
    query: `sample=empty&cloud=${cloudScenario}`,
    async open(page) {
      await openPage(page);
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
    },
  };
}

async function switchSyncOff(page) {
  await openSyncPage(page);
  await page.getByRole('switch', {name: 'Sync with iCloud'}).click();
}

async function openSyncPageAfterEdit(page) {
  await pressButton(page, 'Pin');
  await openSyncPage(page);
}

async function openResolvedConflict(page) {
  await openSyncPage(page);
  await pressButton(page, /^Blessing, /);
  await triggerSync(page);
  await page.getByRole('button', {name: 'Done'}).waitFor();
}

module.exports = [
  createState('upToDate', 'signed-in', openSyncPage, 'Sync now'),
  createState('waiting', 'signed-in', openSyncPageAfterEdit),
  createState('checking', 'checking', openSyncPage),
  createState('downloading', 'downloading', openSyncPage),
  createState('syncing', 'slow', openSyncPage),
  createState('signedOut', 'signed-out', openSyncPage),
  createState('failed', 'failing', openSyncPage),
  createState('offline', 'offline', openSyncPage),
  createState('cloudFull', 'full', openSyncPage),
  createState('off', 'signed-in', switchSyncOff),
  createState('skippedFiles', 'damaged', openSyncPage),
  createState('driveDisconnected', 'drive', openSyncPage),
  createState(
    'driveDisconnectPrompt',
    'drive',
    connectDrive,
    'Disconnect Google Drive',
  ),
  createState(
    'accountChanged',
    'drive',
    connectDrive,
    'Disconnect Google Drive',
    'Disconnect',
    'Connect Google Drive',
  ),
  createState('conflictList', 'conflicts', openSyncPage),
  createState('conflictEntry', 'conflicts', openSyncPage, /^Journal, /),
  createState(
    'conflictRequest',
    'conflicts',
    openSyncPage,
    /^Prayer request, /,
  ),
  createState('conflictDeleted', 'conflicts', openSyncPage, /^Blessing, Rain/),
  createState('conflictPerson', 'conflicts', openSyncPage, /^Person, /),
  createState(
    'conflictTooLong',
    'conflicts',
    openSyncPage,
    /^Answer to prayer, /,
  ),
  createState('conflictResolved', 'changing', openResolvedConflict),
  {
    name: 'sync.deletedLoading',
    query: 'sample=empty&records=loading',
    open: openRecentlyDeleted,
  },
  createState('deletedEmpty', 'signed-out', openRecentlyDeleted),
  createState('deletedList', 'deleted', openRecentlyDeleted),
  createState('deletedItem', 'deleted', openRecentlyDeleted, /^Person, /),
  createState(
    'deletedPurgePrompt',
    'deleted',
    openRecentlyDeleted,
    'Delete all for good',
  ),
  createState(
    'deletedItemPurgePrompt',
    'deleted',
    openRecentlyDeleted,
    /^Person, /,
    'Delete for good',
  ),
  createState('eraseOffline', 'offline', openErasePage),
  createState('erasePrompt', 'signed-in', openErasePage, 'Erase everything'),
];
