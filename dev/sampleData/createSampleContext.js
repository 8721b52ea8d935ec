import dailyReferences from '../../data/content/dailyReferences.json';
import {createPassage} from '../../logic/bible/createPassage';
import {getDailyVerseRange} from '../../logic/bible/getDailyVerseRange';
import {addDays} from '../../logic/dates/localDates';
import {createSeededRandom} from '../../logic/random/createSeededRandom';
import {createBibleSources} from '../../services/bibleSources/createBibleSources';
import {createRecord} from '../../test/factories/createRecord';

export const SAMPLE_INSTALLATION_ID = '5a3b1e00-0000-4000-8000-000000000000';

const DAYS_PER_YEAR = 365;

/** Returns the clock, random numbers and Bible text that the generators share. */
export function createSampleContext({yearCount, localDate, seed}) {
  const getRandomNumber = createSeededRandom(seed);
  const [bibleSource] = createBibleSources({csbFeedUrl: ''});
  const dailyPassages = new Map();
  let idCount = 0;

  function getRandomInteger(minimum, maximum) {
    return minimum + Math.floor(getRandomNumber() * (maximum - minimum + 1));
  }

  function getDate(daysAgo) {
    return addDays(localDate, -daysAgo);
  }

  function getTimestamp(daysAgo) {
    return `${getDate(daysAgo)}T12:00:00.000Z`;
  }

  function getPassage(verseRange) {
    const chapters = bibleSource.getBookChapters(verseRange.book);
    const verses = chapters[verseRange.chapter - 1];
    return createPassage(verseRange, bibleSource.translation.id, verses);
  }

  /** Returns the passage as records embed it, without `verses`. */
  function getPassageFields(verseRange) {
    const {verses, ...fields} = getPassage(verseRange);
    return fields;
  }

  function getDailyPassage(date) {
    if (!dailyPassages.has(date)) {
      const verseRange = getDailyVerseRange(dailyReferences, date);
      dailyPassages.set(date, getPassageFields(verseRange));
    }
    return dailyPassages.get(date);
  }

  return {
    yearCount,
    dayCount: yearCount * DAYS_PER_YEAR,
    getRandomNumber,
    getRandomInteger,
    pickItem: items => items[getRandomInteger(0, items.length - 1)],
    getDate,
    getTimestamp,
    getPassage,
    getPassageFields,
    getDailyPassage,
    createId() {
      idCount += 1;
      return `5a3b1e01-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    createRecord: ({type, id, daysAgo}, fields) =>
      createRecord(type, id, {
        createdAt: getTimestamp(daysAgo),
        updatedBy: SAMPLE_INSTALLATION_ID,
        ...fields,
      }),
  };
}
