import {
  getRequestText,
  selectPrayerRequests,
} from '../../../logic/prayer/prayerRequests';
import {purgeTombstone} from '../../../logic/records/purgeTombstone';
import {
  createAnswer,
  createPrayerActivity,
  createPrayerMaps,
  createRequest,
} from '../../factories/prayerRecords';

const DELETED = {deletedAt: '2027-01-07T12:00:00.000Z'};

describe('selectPrayerRequests', () => {
  it('treats a request without other records as open and never prayed', () => {
    const maps = createPrayerMaps([createRequest('job', 'ben')]);

    expect(selectPrayerRequests(maps)).toMatchObject([
      {
        status: 'open',
        answerText: null,
        answeredAt: null,
        lastPrayedDate: null,
      },
    ]);
  });

  it('joins the answer and the activity of a request', () => {
    const maps = createPrayerMaps([
      createRequest('job', 'ben'),
      createAnswer('job', {answerText: 'Hired', answeredAt: '2027-01-05'}),
      createPrayerActivity('job', '2027-01-04'),
    ]);

    expect(selectPrayerRequests(maps)).toMatchObject([
      {
        status: 'answered',
        answerText: 'Hired',
        answeredAt: '2027-01-05',
        lastPrayedDate: '2027-01-04',
      },
    ]);
  });

  it('treats a request with a deleted answer as open', () => {
    const maps = createPrayerMaps([
      createRequest('job', 'ben'),
      createAnswer('job', DELETED),
    ]);

    expect(selectPrayerRequests(maps)).toMatchObject([{status: 'open'}]);
  });

  it('omits a deleted request', () => {
    const maps = createPrayerMaps([createRequest('job', 'ben', DELETED)]);

    expect(selectPrayerRequests(maps)).toEqual([]);
  });

  it('keeps a deleted request that has a live answer', () => {
    const maps = createPrayerMaps([
      createRequest('job', 'ben', DELETED),
      createAnswer('job'),
    ]);

    expect(selectPrayerRequests(maps)).toMatchObject([{status: 'answered'}]);
  });
});

describe('getRequestText', () => {
  it('returns a label for a purged request', () => {
    const request = purgeTombstone(createRequest('job', 'ben', DELETED), 0);

    expect(getRequestText(request)).toBe('Deleted request');
  });
});
