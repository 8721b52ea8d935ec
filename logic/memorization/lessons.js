import {balanceQuotationMarks} from '../bible/balanceQuotationMarks';
import {splitSegments} from './splitPassage';
import {splitWords} from './splitWords';

export const STEP_COUNT = 5;
// One stanza of Psalm 119.
const SEGMENTS_PER_GROUP = 8;

function createSegmentLessons(memoryVerse) {
  let wordCount = 0;
  return splitSegments(memoryVerse).map(({verseNumber, text}, index) => {
    const firstWordIndex = wordCount;
    wordCount += splitWords(text).length;
    return {
      text,
      firstWordIndex,
      firstStep: 1,
      unit: verseNumber === null ? 'part' : 'verse',
      startNumber: verseNumber ?? index + 1,
      endNumber: verseNumber ?? index + 1,
    };
  });
}

/** Returns the lesson that recalls `lessons` together, or none for a single one. */
function joinLessons(lessons) {
  if (lessons.length === 1) {
    return [];
  }
  const joinedLesson = {
    ...lessons[0],
    text: lessons.map(lesson => lesson.text).join(' '),
    firstStep: STEP_COUNT,
    endNumber: lessons[lessons.length - 1].endNumber,
  };
  return [joinedLesson];
}

/**
 * Returns a lesson of five steps for each verse, a recall of each group of
 * verses in a long passage, and last a recall of the whole passage.
 */
export function createLessons(memoryVerse) {
  const segmentLessons = createSegmentLessons(memoryVerse);
  const hasGroups = segmentLessons.length > SEGMENTS_PER_GROUP;
  const lessons = [];
  for (
    let start = 0;
    start < segmentLessons.length;
    start += SEGMENTS_PER_GROUP
  ) {
    const group = segmentLessons.slice(start, start + SEGMENTS_PER_GROUP);
    lessons.push(...group, ...(hasGroups ? joinLessons(group) : []));
  }
  return [...lessons, ...joinLessons(segmentLessons)].map(lesson => ({
    ...lesson,
    text: balanceQuotationMarks(lesson.text),
  }));
}

/** A position is `{lessonIndex, step}`, with `step` from 1 to `STEP_COUNT`. */
export function getLessonStart(lessons, lessonIndex) {
  return {lessonIndex, step: lessons[lessonIndex].firstStep};
}

/** Returns null after the last step of the last lesson. */
export function getNextPosition(lessons, {lessonIndex, step}) {
  if (step < STEP_COUNT) {
    return {lessonIndex, step: step + 1};
  }
  const isLastLesson = lessonIndex === lessons.length - 1;
  return isLastLesson ? null : getLessonStart(lessons, lessonIndex + 1);
}

/** Returns null before the first step of the first lesson. */
export function getPreviousPosition(lessons, {lessonIndex, step}) {
  if (step > lessons[lessonIndex].firstStep) {
    return {lessonIndex, step: step - 1};
  }
  return lessonIndex === 0
    ? null
    : {lessonIndex: lessonIndex - 1, step: STEP_COUNT};
}
