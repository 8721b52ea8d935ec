import {formatChapter} from './formatReference';

export function getOnlineChapterUrl({book, chapter}, translationId) {
  const search = encodeURIComponent(formatChapter({book, chapter}));
  return `https://www.biblegateway.com/passage/?search=${search}&version=${translationId}`;
}
