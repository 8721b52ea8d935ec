const {openTab, pressButton} = require('./fixtures');

async function openRecentlyDeleted(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently Deleted/);
}

module.exports = {openRecentlyDeleted};
