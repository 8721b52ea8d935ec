import {
  EMPTY_ATTEMPT,
  applyInsertedText,
} from '../../../logic/memorization/firstLetterAttempt';
import {getFirstLetters} from '../../../logic/memorization/getFirstLetters';
import {gradeRecitation} from '../../../logic/memorization/gradeRecitation';
import {createLessons} from '../../../logic/memorization/lessons';
import {scheduleReview} from '../../../logic/memorization/reviewSchedule';
import {splitWords} from '../../../logic/memorization/splitWords';
import {createMemoryVerseFields} from '../../../logic/verses/memoryVerses';
import {readWebPassage} from '../../factories/readWebPassage';

export default [
  {
    name: 'grades a recitation',
    run: () =>
      gradeRecitation(
        'The Lord’s love: forty neighbours',
        'teh lords live 40 neighbors',
      ).wordResults.map(result => result.status),
    expected: ['typo', 'correct', 'wrong', 'correct', 'correct'],
  },
  {
    name: 'reduces a verse to first letters',
    run: () => getFirstLetters('“For faith—and self-control.”'),
    expected: '“F f—a s.”',
  },
  {
    name: 'checks first letters',
    run: () =>
      applyInsertedText(EMPTY_ATTEMPT, splitWords('Él is good'), 'eop')
        .missedPositions,
    expected: [2],
  },
  {
    name: 'plans Psalm 119 as 176 verses, 22 stanzas and the whole',
    run: () =>
      createLessons(
        createMemoryVerseFields(readWebPassage('Psalm 119:1–176'), 'lookup'),
      ).length,
    expected: 199,
  },
  {
    name: 'schedules a review',
    run: () =>
      scheduleReview(
        {status: 'memorized', dueDate: '2027-01-08', reviewState: null},
        true,
        '2027-01-08',
      ).dueDate,
    expected: '2027-01-11',
  },
];
