const {openTab, pressButton} = require('../fixtures');

const query = 'sample=empty';

function toggleSwitch(page, name) {
  return page.getByRole('switch', {name}).click();
}

async function openSettingsRow(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function openReminderStep(page) {
  await pressButton(page, 'Continue');
  await toggleSwitch(page, 'Daily reminder');
}

async function openLockPage(page, result) {
  await openTab(page, 'Settings');
  await toggleSwitch(page, 'App lock');
  await page.getByRole('switch', {name: 'App lock', checked: true}).waitFor();
  await page.goto(`${page.url()}&unlock=${result}`);
  await page.getByTestId('lockPage').waitFor();
}

module.exports = [
  {name: 'launch.unreadable', query: 'records=unreadable'},
  {name: 'launch.newerFormat', query: 'records=newer'},
  {name: 'onboarding.theme'},
  {name: 'onboarding.reminder', open: openReminderStep},
  {
    name: 'onboarding.reminderDenied',
    query: 'permissions=denied',
    open: openReminderStep,
  },
  {
    name: 'settings.default',
    query,
    hasTabletCapture: true,
    open: page => openTab(page, 'Settings'),
  },
  {
    name: 'settings.reminderTime',
    query,
    async open(page) {
      await openTab(page, 'Settings');
      await toggleSwitch(page, 'Daily reminder');
      await pressButton(page, /^Time/);
    },
  },
  {
    name: 'settings.reminderFailed',
    query: `${query}&reminders=failing`,
    async open(page) {
      await openTab(page, 'Settings');
      await toggleSwitch(page, 'Daily reminder');
      await page
        .getByRole('button', {name: 'Try Again'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings.appearanceMenu',
    query,
    open: page => openSettingsRow(page, /^Appearance/),
  },
  {
    name: 'settings.translationMenu',
    query,
    open: page => openSettingsRow(page, /^Translation/),
  },
  {
    name: 'settings.theme',
    query,
    open: page => openSettingsRow(page, /^Theme/),
  },
  {
    name: 'settings.tabTheme',
    query,
    async open(page) {
      await openSettingsRow(page, /^Theme/);
      await pressButton(page, /^Prayer/);
    },
  },
  {
    name: 'settings.noPasscode',
    query: `${query}&unlock=noPasscode`,
    async open(page) {
      await openTab(page, 'Settings');
      await toggleSwitch(page, 'App lock');
      await page.getByRole('alert').waitFor();
    },
  },
  {name: 'settings.about', query, open: page => openSettingsRow(page, 'About')},
  {
    name: 'lock.default',
    needsOwnPage: true,
    query,
    open: page => openLockPage(page, 'cancelled'),
  },
  {
    name: 'lock.failed',
    needsOwnPage: true,
    query,
    open: page => openLockPage(page, 'failed'),
  },
];
