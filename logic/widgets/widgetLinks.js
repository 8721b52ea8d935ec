export const TODAY_URL = 'lamplit://today';
export const PRACTICE_URL = 'lamplit://practice';

export function getVerseUrl(verseId) {
  return `lamplit://verse/${verseId}`;
}
