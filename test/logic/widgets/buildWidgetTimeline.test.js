import {findTimelineEntry} from '../../../logic/widgets/findTimelineEntry';
import {
  DUE_VERSE,
  FRIDAY_VERSE,
  SATURDAY_VERSE,
  createWidgetTimeline,
} from '../../factories/createWidgetTimeline';

const FAILED_VERSE = {
  reference: 'John 3:16',
  translation: 'CSB',
  text: null,
  feedUrl: 'https://feed.example/John/3?start=16&end=16',
};

function getEntry(localDate, inputs) {
  return findTimelineEntry(createWidgetTimeline(inputs), localDate);
}

describe('verse widget', () => {
  it('shows the daily verse with its translation', () => {
    expect(getEntry('2027-01-08').verse).toEqual({
      heading: 'Verse of the day',
      text: 'Jesus wept.',
      caption: 'John 11:35 · WEB',
      url: 'lamplit://today',
    });
  });

  it('shows the next verse on the next day', () => {
    expect(getEntry('2027-01-09').verse.text).toBe(SATURDAY_VERSE.text);
  });

  it('shows the first verse after travel to an earlier date', () => {
    expect(getEntry('2027-01-07').verse.text).toBe(FRIDAY_VERSE.text);
  });

  it('labels the last verse as recent once the timeline has expired', () => {
    expect(getEntry('2027-03-01').verse).toMatchObject({
      heading: 'Recent verse',
      text: SATURDAY_VERSE.text,
    });
  });

  it.each(['2027-01-08', '2027-03-01'])('shows a pinned verse on %s', date => {
    expect(getEntry(date, {pinnedVerse: DUE_VERSE}).verse).toMatchObject({
      text: DUE_VERSE.text,
      url: 'lamplit://verse/verse-1',
    });
  });

  it('shortens a passage that no widget can hold', () => {
    const pinnedVerse = {...DUE_VERSE, text: 'Praise him! '.repeat(1000)};

    const {verse} = getEntry('2027-01-08', {pinnedVerse});

    expect(verse.text).toMatch(/^.{900,1000}…$/);
  });
});

describe('after a failed fetch', () => {
  it('shows the last cached verse', () => {
    const {verse} = getEntry('2027-01-08', {
      dailyVerses: [FAILED_VERSE],
      lastCachedVerse: FRIDAY_VERSE,
    });

    expect(verse.caption).toBe('John 11:35 · WEB');
  });

  it('shows "Verse unavailable" when nothing is cached', () => {
    const {verse} = getEntry('2027-01-08', {dailyVerses: [FAILED_VERSE]});

    expect(verse.text).toBe('Verse unavailable');
  });

  it('gives iOS the request to repeat', () => {
    const entry = getEntry('2027-01-08', {dailyVerses: [FAILED_VERSE]});

    expect(entry.pendingVerse).toEqual({
      heading: 'Verse of the day',
      caption: 'John 3:16 · CSB',
      feedUrl: FAILED_VERSE.feedUrl,
    });
  });
});

describe('practice widget', () => {
  it('shows the reference of the weakest due verse', () => {
    const overdue = {...DUE_VERSE, ...FRIDAY_VERSE, dueDate: '2027-01-01'};

    const {practice} = getEntry('2027-01-08', {
      memorizedVerses: [DUE_VERSE, overdue],
    });

    expect(practice).toMatchObject({heading: '2 due', title: 'John 11:35'});
  });

  it('reveals first letters and then the text', () => {
    const {steps} = getEntry('2027-01-08').practice;

    expect(steps.map(step => step.text)).toEqual([
      'Say it from memory.',
      'P w c.',
      'Pray without ceasing.',
    ]);
  });

  it('offers a memorized verse until one falls due', () => {
    const {entries} = createWidgetTimeline({
      memorizedVerses: [{...DUE_VERSE, dueDate: '2027-01-10'}],
    });

    expect(entries.map(entry => entry.practice.heading)).toEqual([
      'None due',
      'None due',
      '1 due',
    ]);
  });

  it.each([
    ['This widget is off', {isPracticeEnabled: false}],
    ['Nothing memorized yet', {memorizedVerses: []}],
  ])('shows "%s" with nothing to reveal', (title, inputs) => {
    expect(getEntry('2027-01-08', inputs).practice).toMatchObject({
      title,
      steps: [{actionLabel: null}],
    });
  });
});

it.each([
  {appearance: 'system', light: '#111111', dark: '#eeeeee'},
  {appearance: 'light', light: '#111111', dark: '#111111'},
  {appearance: 'dark', light: '#eeeeee', dark: '#eeeeee'},
])('follows the $appearance appearance', ({appearance, light, dark}) => {
  const themeColors = {light: {text: '#111111'}, dark: {text: '#eeeeee'}};

  expect(createWidgetTimeline({appearance, themeColors})).toMatchObject({
    lightPalette: {text: light},
    darkPalette: {text: dark},
  });
});
