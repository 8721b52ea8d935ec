import palettes from './themes.json';

export const THEME_IDS = palettes.themes.map(palette => palette.id);

function createTheme(palette, colorScheme) {
  const isDark = colorScheme === 'dark';
  return {
    id: palette.id,
    name: palette.name,
    scene: palette.scene,
    colorScheme,
    isDark,
    colors: {
      ...palette[colorScheme],
      ...palettes.statusColors[colorScheme],
      backdrop: isDark ? '#000000a6' : `${palette.light.text}73`,
      shadow: isDark ? '#00000040' : `${palette.light.accent}14`,
      transparent: 'transparent',
    },
  };
}

const THEMES_BY_ID = new Map(
  palettes.themes.map(palette => [
    palette.id,
    {light: createTheme(palette, 'light'), dark: createTheme(palette, 'dark')},
  ]),
);

export function getTheme(themeId, colorScheme) {
  // A newer release on another device can sync a themeId that is unknown here.
  const variants = THEMES_BY_ID.get(themeId) ?? THEMES_BY_ID.get(THEME_IDS[0]);
  return variants[colorScheme];
}
