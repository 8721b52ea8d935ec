import dailyReferences from '../../data/content/dailyReferences.json';
import {getVerseCount} from '../../logic/bible/books';
import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import {
  createMemoryVerseFields,
  createMemoryVerseId,
  getVerseRangeKey,
} from '../../logic/verses/memoryVerses';
import {SAMPLE_INSTALLATION_ID} from './createSampleContext';
import verseText from './text/verses.json';

const VERSES_PER_YEAR = 100;
// Indexes into the saved verses, newest first.
const DUE_INDEXES = [0, 5, 9];
const LEARNING_INDEXES = [1, 3, 12, 20];
const INTERVAL_DAYS = [3, 6, 15, 34, 72, 143, 180];
// FSRS stability is about 2.5 times the interval at 95% retention.
const STABILITY_PER_INTERVAL_DAY = 2.5;

function listChapterVerses(chapterName) {
  const [book, chapterText] = chapterName.split(' ');
  const chapter = Number(chapterText);
  return Array.from({length: getVerseCount({book, chapter})}, (_, index) => ({
    book,
    chapter,
    verseStart: index + 1,
    verseEnd: index + 1,
  }));
}

function selectVerseRanges(verseCount) {
  const references = [
    ...verseText.latestReferences,
    ...verseText.collections.flatMap(collection => collection.references),
    ...dailyReferences,
  ];
  const verseRanges = [
    ...references.map(parseFormattedReference),
    ...verseText.chapters.flatMap(listChapterVerses),
  ];
  const rangesByKey = new Map(
    verseRanges.map(verseRange => [getVerseRangeKey(verseRange), verseRange]),
  );
  return Array.from(rangesByKey.values()).slice(0, verseCount);
}

function createProgress(context, {verseId, daysAgo, isDue}) {
  const reviewCount = INTERVAL_DAYS.filter(days => days < daysAgo).length;
  const intervalDays = INTERVAL_DAYS[reviewCount - 1];
  const reviewDaysAgo = isDue
    ? intervalDays
    : context.getRandomInteger(1, intervalDays - 1);
  const missedCount = context.getRandomInteger(0, 3);
  const statsId = `${verseId}:${SAMPLE_INSTALLATION_ID}`;
  return [
    context.createRecord(
      {type: 'memorization', id: verseId, daysAgo: reviewDaysAgo},
      {
        status: 'memorized',
        memorizedAt: context.getTimestamp(daysAgo),
        dueDate: context.getDate(reviewDaysAgo - intervalDays),
        reviewState: {
          lastReviewDate: context.getDate(reviewDaysAgo),
          stability: intervalDays * STABILITY_PER_INTERVAL_DAY,
          difficulty: 3 + missedCount,
          intervalDays,
          reviewCount: reviewCount + missedCount,
          lapseCount: missedCount,
        },
      },
    ),
    context.createRecord(
      {type: 'practiceStats', id: statsId, daysAgo: reviewDaysAgo},
      {
        verseId,
        correctCount: reviewCount + context.getRandomInteger(1, 6),
        missedCount,
        missedWordCounts: missedCount > 0 ? {2: missedCount} : {},
      },
    ),
  ];
}

function createCollection(context, {name, references}, index) {
  const collectionId = context.createId();
  const daysAgo = verseText.collections.length - index;
  const memberships = references.map(reference => {
    const passage = context.getPassage(parseFormattedReference(reference));
    const verseId = createMemoryVerseId(passage);
    return context.createRecord(
      {type: 'collectionMembership', id: `${collectionId}:${verseId}`, daysAgo},
      {collectionId, verseId},
    );
  });
  const identity = {type: 'collection', id: collectionId, daysAgo};
  return [context.createRecord(identity, {name}), ...memberships];
}

/** Returns saved verses, their progress and collections. Three are due today. */
export function createSampleVerses(context) {
  const verseCount = context.yearCount * VERSES_PER_YEAR;
  const verseRecords = selectVerseRanges(verseCount).flatMap((range, index) => {
    const passage = context.getPassage(range);
    const verseId = createMemoryVerseId(passage);
    const daysAgo = Math.ceil(((index + 1) / verseCount) * context.dayCount);
    const memoryVerse = context.createRecord(
      {type: 'memoryVerse', id: verseId, daysAgo},
      createMemoryVerseFields(passage, context.pickItem(['daily', 'lookup'])),
    );
    const isDue = DUE_INDEXES.includes(index);
    return LEARNING_INDEXES.includes(index)
      ? [memoryVerse]
      : [memoryVerse, ...createProgress(context, {verseId, daysAgo, isDue})];
  });
  return [
    ...verseRecords,
    ...verseText.collections.flatMap((collection, index) =>
      createCollection(context, collection, index),
    ),
  ];
}
