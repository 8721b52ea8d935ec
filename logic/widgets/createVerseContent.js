import {formatCitation} from '../bible/formatCitation';
import {TODAY_LINK, getVerseLink} from '../links/appLinks';
import {translate} from '../localization/translate';
import {getWidgetText} from './widgetText';

function describePassage(passage, headingName, url) {
  return {
    heading: translate(`widgets.verse.${headingName}`),
    text: getWidgetText(passage),
    caption: formatCitation(passage),
    url,
  };
}

/** Returns content that shows `text` in place of a verse and opens the app. */
export function createMessageContent(text) {
  return {
    heading: translate('appName'),
    text,
    caption: translate('widgets.openApp'),
    url: TODAY_LINK,
  };
}

function createPendingVerse(dailyVerse) {
  return {
    heading: translate('widgets.verse.daily'),
    caption: formatCitation(dailyVerse),
    feedUrl: dailyVerse.feedUrl,
  };
}

/** Returns a day's `verse`, and the `pendingVerse` that iOS fetches to replace it. */
export function createVerseContent(
  {dailyVerses, lastCachedVerse, pinnedVerse},
  dayIndex,
) {
  if (pinnedVerse) {
    const url = getVerseLink(pinnedVerse.id);
    const verse = describePassage(pinnedVerse, 'pinned', url);
    return {verse, pendingVerse: null};
  }
  const dailyVerse = dailyVerses[dayIndex];
  if (dailyVerse?.text) {
    const verse = describePassage(dailyVerse, 'daily', TODAY_LINK);
    return {verse, pendingVerse: null};
  }
  const recentVerse =
    dailyVerses.slice(0, dayIndex).findLast(({text}) => text) ??
    lastCachedVerse;
  return {
    verse: recentVerse
      ? describePassage(recentVerse, 'recent', TODAY_LINK)
      : createMessageContent(translate('widgets.verse.unavailable')),
    pendingVerse: dailyVerse?.feedUrl ? createPendingVerse(dailyVerse) : null,
  };
}
