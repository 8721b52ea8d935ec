import {sumPracticeStats} from '../memorization/practiceStats';
import {createDeterministicId} from '../records/recordIds';

/** Identifies a verse range in any translation, as `John.3.16-17`. */
export function getVerseRangeKey({book, chapter, verseStart, verseEnd}) {
  return `${book}.${chapter}.${verseStart}-${verseEnd}`;
}

/** Returns the id that `passage` has as a memoryVerse on every device. */
export function createMemoryVerseId(passage) {
  const name = `memoryVerse:${passage.translation}:${getVerseRangeKey(passage)}`;
  return createDeterministicId(
    passage.isOwnText ? `${name}:${passage.text}` : name,
  );
}

/** Like createMemoryVerseId, but a `passage` that is a saved verse keeps its id. */
export function getVerseId(passage) {
  return passage.type === 'memoryVerse'
    ? passage.id
    : createMemoryVerseId(passage);
}

// `passage.text` is the text of `verses` joined with single spaces.
function calculateVerseBoundaries(verses) {
  let offset = 0;
  return verses.map(({n, text}) => {
    const boundary = {n, offset};
    offset += text.length + 1;
    return boundary;
  });
}

/** `source` is `'daily'`, `'lookup'`, `'topic'` or `'reader'`. */
export function createMemoryVerseFields(passage, source) {
  return {
    reference: passage.reference,
    book: passage.book,
    chapter: passage.chapter,
    verseStart: passage.verseStart,
    verseEnd: passage.verseEnd,
    text: passage.text,
    translation: passage.translation,
    source,
    isOwnText: passage.isOwnText ?? false,
    verseBoundaries: passage.verses
      ? calculateVerseBoundaries(passage.verses)
      : (passage.verseBoundaries ?? null),
  };
}

/**
 * Joins a memoryVerse record with its live memorization record. A verse with
 * no `memorization` is being learned.
 */
export function selectMemoryVerse(verseRecord, {memorization, pinnedVerseId}) {
  return {
    ...verseRecord,
    status: memorization?.status ?? 'learning',
    memorizedAt: memorization?.memorizedAt ?? null,
    dueDate: memorization?.dueDate ?? null,
    reviewState: memorization?.reviewState ?? null,
    pinned: verseRecord.id === pinnedVerseId,
  };
}

/** Adds `practiceCorrect` and `practiceMissed` from the verse's practiceStats. */
export function addPracticeCounts(memoryVerse, practiceStatsRecords) {
  const {correctCount, missedCount} = sumPracticeStats(practiceStatsRecords);
  return {
    ...memoryVerse,
    practiceCorrect: correctCount,
    practiceMissed: missedCount,
  };
}
