import {
  createAnswerQuote,
  describePrayerDuration,
  selectAnswers,
} from '../../../logic/prayer/answeredPrayers';
import {
  createAnswer,
  createPrayerMaps,
  createRequest,
} from '../../factories/prayerRecords';

describe('selectAnswers', () => {
  it('puts the latest answer first', () => {
    const {requestMap} = createPrayerMaps([
      createRequest('job', 'ben'),
      createRequest('sleep', 'mom'),
    ]);
    const answers = [
      createAnswer('job', {answeredAt: '2026-12-01'}),
      createAnswer('sleep', {answeredAt: '2027-01-05'}),
    ];

    expect(selectAnswers(answers, requestMap)).toMatchObject([
      {id: 'sleep'},
      {id: 'job'},
    ]);
  });

  it('omits an answer whose request has not synced yet', () => {
    expect(selectAnswers([createAnswer('job')], new Map())).toEqual([]);
  });
});

describe('describePrayerDuration', () => {
  it.each([
    ['2024-12-31', null],
    ['2025-01-01', 'Answered the same day'],
    ['2025-01-02', 'Prayed for 1 day'],
    ['2025-01-14', 'Prayed for 13 days'],
    ['2025-01-15', 'Prayed for 2 weeks'],
    ['2026-01-01', 'Prayed for 12 months'],
    ['2027-01-01', 'Prayed for 2 years'],
  ])(
    'describes an answer on %s to a request of 2025-01-01',
    (answeredAt, expected) => {
      const lateEveningInNewYork = '2025-01-02T03:00:00.000Z';

      expect(
        describePrayerDuration({createdAt: lateEveningInNewYork, answeredAt}),
      ).toBe(expected);
    },
  );
});

describe('createAnswerQuote', () => {
  it('quotes the request and its answer, with the person and the date', () => {
    const quote = createAnswerQuote({
      text: 'A new job',
      answerText: 'Hired',
      answeredAt: '2027-01-05',
      personName: 'Ben',
    });

    expect(quote).toEqual({
      text: 'A new job\nHired',
      caption: 'Answered prayer for Ben, January 5, 2027',
    });
  });
});
