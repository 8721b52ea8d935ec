import {buildWidgetTimeline} from '../../logic/widgets/buildWidgetTimeline';
import {getTheme} from '../../styles/themes';

export const FRIDAY_VERSE = {
  reference: 'John 11:35',
  translation: 'WEB',
  text: 'Jesus wept.',
};
export const SATURDAY_VERSE = {
  reference: '1 Thessalonians 5:16',
  translation: 'WEB',
  text: 'Always rejoice.',
};
export const DUE_VERSE = {
  id: 'verse-1',
  reference: '1 Thessalonians 5:17',
  translation: 'KJV',
  text: 'Pray without ceasing.',
  status: 'memorized',
  dueDate: '2027-01-08',
  reviewState: null,
};

/** Returns a timeline that starts on Friday 2027-01-08. */
export function createWidgetTimeline(overrides) {
  return buildWidgetTimeline({
    localDate: '2027-01-08',
    dailyVerses: [FRIDAY_VERSE, SATURDAY_VERSE],
    lastCachedVerse: null,
    pinnedVerse: null,
    memorizedVerses: [DUE_VERSE],
    isPracticeEnabled: true,
    themeColors: {
      light: getTheme(1, 'light').colors,
      dark: getTheme(1, 'dark').colors,
    },
    appearance: 'system',
    ...overrides,
  });
}
