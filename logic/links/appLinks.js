export const TODAY_LINK = 'lamplit://today';
export const PRACTICE_LINK = 'lamplit://practice';

export function getVerseLink(verseId) {
  return `lamplit://verse/${verseId}`;
}
