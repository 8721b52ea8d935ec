const LINK_PATTERN = /^lamplit:\/\/([^?#]*?)\/?(?:[?#].*)?$/;
const VERSE_PATH_PATTERN = /^verse\/([0-9a-f-]{36})$/;

/** Returns the route that `url` opens. Any other text opens Today. */
export function parseLink(url) {
  // Hermes's URL does not parse custom schemes.
  const path = LINK_PATTERN.exec(url.toLowerCase())?.[1] ?? '';
  const verseId = VERSE_PATH_PATTERN.exec(path)?.[1];
  if (verseId) {
    return {name: 'VerseDetail', params: {verseId}};
  }
  return path === 'practice'
    ? {name: 'Practice', params: {scope: 'due'}}
    : {name: 'Today'};
}
