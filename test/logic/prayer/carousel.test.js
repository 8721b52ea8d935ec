import {addDays} from '../../../logic/dates/localDates';
import {getCarouselState} from '../../../logic/prayer/carousel';

const TODAY = '2027-01-08';

function createIds(prefix, count) {
  return Array.from({length: count}, (_, index) => `${prefix}-${index}`);
}

const CANDIDATES = {
  requestIds: createIds('request', 60),
  blessingIds: createIds('blessing', 9),
};

describe('getCarouselState', () => {
  it('takes five requests', () => {
    expect(getCarouselState(null, CANDIDATES, TODAY).requestIds).toHaveLength(
      5,
    );
  });

  it('takes two blessings', () => {
    expect(getCarouselState(null, CANDIDATES, TODAY).blessingIds).toHaveLength(
      2,
    );
  });

  it('takes each item of a short list once', () => {
    const candidates = {requestIds: ['job'], blessingIds: []};

    expect(getCarouselState(null, candidates, TODAY)).toEqual({
      date: TODAY,
      index: 0,
      requestIds: ['job'],
      blessingIds: [],
    });
  });

  it('does not depend on the order in which records were loaded', () => {
    const reversed = {
      ...CANDIDATES,
      requestIds: [...CANDIDATES.requestIds].reverse(),
    };

    expect(getCarouselState(null, reversed, TODAY)).toEqual(
      getCarouselState(null, CANDIDATES, TODAY),
    );
  });

  it('shows all of 60 requests within one 12-day cycle', () => {
    const cycleStartDate = '2027-01-02';
    const cycleDates = Array.from({length: 12}, (_, offset) =>
      addDays(cycleStartDate, offset),
    );

    const shownIds = cycleDates.flatMap(
      date => getCarouselState(null, CANDIDATES, date).requestIds,
    );

    expect(new Set(shownIds).size).toBe(60);
  });

  it('keeps the saved ids and index when a request is added on the same date', () => {
    const savedState = {...getCarouselState(null, CANDIDATES, TODAY), index: 3};
    const candidates = {...CANDIDATES, requestIds: createIds('request', 61)};

    expect(getCarouselState(savedState, candidates, TODAY)).toEqual(savedState);
  });

  it('ignores the state of another date', () => {
    const savedState = {
      ...getCarouselState(null, CANDIDATES, '2027-01-07'),
      index: 3,
    };

    expect(getCarouselState(savedState, CANDIDATES, TODAY)).toEqual(
      getCarouselState(null, CANDIDATES, TODAY),
    );
  });

  it('appends a new request when a slot is free', () => {
    const savedState = {
      date: TODAY,
      index: 0,
      requestIds: ['sleep', 'job'],
      blessingIds: [],
    };
    const candidates = {requestIds: ['baby', 'job', 'sleep'], blessingIds: []};

    expect(getCarouselState(savedState, candidates, TODAY).requestIds).toEqual([
      'sleep',
      'job',
      'baby',
    ]);
  });

  it('moves the index back when the last item is removed', () => {
    const savedState = {
      date: TODAY,
      index: 1,
      requestIds: ['sleep', 'job'],
      blessingIds: [],
    };
    const candidates = {requestIds: ['sleep'], blessingIds: []};

    expect(getCarouselState(savedState, candidates, TODAY)).toMatchObject({
      index: 0,
      requestIds: ['sleep'],
    });
  });
});
