const {openTab, pressButton} = require('./fixtures');

async function openRecentlyDeleted(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently Deleted/);
}

/** The app syncs each time it returns to the foreground. */
function triggerSync(page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

module.exports = {openRecentlyDeleted, triggerSync};
