export const TAB_NAMES = ['Today', 'Verses', 'Prayer', 'Journal', 'Settings'];

/** Returns the tab's own theme id, or null when it follows the app theme. */
export function getTabThemeId(tabThemes, tabName) {
  return tabThemes[tabName.toLowerCase()] ?? null;
}

export function setTabThemeId(tabThemes, tabName, themeId) {
  return {...tabThemes, [tabName.toLowerCase()]: themeId};
}
