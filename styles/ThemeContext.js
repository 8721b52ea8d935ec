import {createContext, useContext} from 'react';

import {getTheme} from './themes';

export const ThemeContext = createContext(getTheme(1, 'light'));

const styleSheetCache = new Map();

export function useTheme() {
  return useContext(ThemeContext);
}

/** Calls the module-level `createStyles(theme)` once per theme. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  if (!styleSheetCache.has(theme)) {
    styleSheetCache.set(theme, new WeakMap());
  }
  const styleSheets = styleSheetCache.get(theme);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, createStyles(theme));
  }
  return styleSheets.get(createStyles);
}
