/** Returns the source of `translationId`, or the default source if there is none. */
export function selectBibleSource(bibleSources, translationId) {
  return (
    bibleSources.find(({translation}) => translation.id === translationId) ??
    bibleSources[0]
  );
}
