/** Returns the source of the first available of `translationIds`, else the default source. */
export function selectBibleSource(bibleSources, ...translationIds) {
  const matchingSources = translationIds.map(id =>
    bibleSources.find(source => source.translation.id === id),
  );
  return matchingSources.find(Boolean) ?? bibleSources[0];
}
