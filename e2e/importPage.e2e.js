const fs = require('node:fs');

const {chooseFile, exportBackup, getFixturePath} = require('./fileSteps');
const {expect, openApp, openTab, pressButton, test} = require('./fixtures');

async function expectSampleRequest(page) {
  await openTab(page, 'Prayer');
  await expect(
    page.getByTestId('prayerPage').getByText('Good sleep this week'),
  ).toBeVisible();
}

test('restores a downloaded backup after erasing everything', async ({
  page,
}) => {
  await openApp(page, 'sample=one-year');
  await openTab(page, 'Settings');
  const backupPath = await exportBackup(page);
  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase everything');
  await pressButton(page, 'Erase');

  await pressButton(page, 'Import');
  await chooseFile(page, backupPath);
  await expect(page.getByText('365 restored')).toBeVisible();
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');

  await expectSampleRequest(page);
});

test('rejects a download that was cut short and keeps the data', async ({
  page,
}) => {
  await openApp(page, 'sample=one-year');
  await openTab(page, 'Settings');
  const buffer = fs.readFileSync(await exportBackup(page)).subarray(0, 50_000);

  await pressButton(page, 'Import');
  await chooseFile(page, {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });

  await expect(page.getByText('This file is damaged')).toBeVisible();
  await page.reload();
  await expectSampleRequest(page);
});

test('restores a backup from onboarding', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Continue');
  await pressButton(page, /^Restore/);

  await chooseFile(page, getFixturePath('version1/backup.zip'));
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  await pressButton(page, 'Begin');

  await expectSampleRequest(page);
});
