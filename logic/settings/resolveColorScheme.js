export function resolveColorScheme(appearance, systemColorScheme) {
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return colorScheme === 'dark' ? 'dark' : 'light';
}
