import {getEpochDay} from '../dates/localDates';
import {shuffleItems} from '../random/shuffleItems';

const REQUEST_SLOT_COUNT = 5;
const BLESSING_SLOT_COUNT = 2;

/**
 * Returns the page of `ids` for `localDate`. One shuffle lasts for a cycle of
 * as many days as there are pages, so every id appears in every cycle.
 */
function getRotationPage(ids, slotCount, localDate) {
  const cycleLength = Math.ceil(ids.length / slotCount);
  const epochDay = getEpochDay(localDate);
  const seed = Math.floor(epochDay / cycleLength);
  const shuffledIds = shuffleItems([...ids].sort(), seed);
  const startIndex = (epochDay % cycleLength) * slotCount;
  return Array.from(
    {length: Math.min(slotCount, ids.length)},
    (_, offset) => shuffledIds[(startIndex + offset) % ids.length],
  );
}

function fillSlots({savedIds, candidateIds, slotCount, localDate}) {
  const keptIds = savedIds.filter(id => candidateIds.includes(id));
  if (keptIds.length === Math.min(slotCount, candidateIds.length)) {
    return keptIds;
  }
  const pageIds = getRotationPage(candidateIds, slotCount, localDate);
  return [...new Set([...keptIds, ...pageIds])].slice(0, slotCount);
}

/**
 * Returns `{date, index, requestIds, blessingIds}` for `localDate`. A
 * `savedState` of that date keeps its ids and index, so that an edit does not
 * reshuffle the carousel; other candidates only fill free slots.
 */
export function getCarouselState(savedState, candidates, localDate) {
  const state =
    savedState?.date === localDate
      ? savedState
      : {index: 0, requestIds: [], blessingIds: []};
  const requestIds = fillSlots({
    savedIds: state.requestIds,
    candidateIds: candidates.requestIds,
    slotCount: REQUEST_SLOT_COUNT,
    localDate,
  });
  const blessingIds = fillSlots({
    savedIds: state.blessingIds,
    candidateIds: candidates.blessingIds,
    slotCount: BLESSING_SLOT_COUNT,
    localDate,
  });
  const lastIndex = Math.max(requestIds.length + blessingIds.length - 1, 0);
  const index = Math.min(state.index, lastIndex);
  return {date: localDate, index, requestIds, blessingIds};
}
