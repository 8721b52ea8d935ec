import * as v from 'valibot';

import {isLocalDate} from '../dates/localDates';
import {countCodePoints} from '../text/countCodePoints';

// Timestamps are compared as strings, so only the toISOString form is valid.
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export function createTextSchema(limit) {
  return v.pipe(
    v.string(),
    v.check(
      text => text.length <= limit || countCodePoints(text) <= limit,
      `Invalid length: Expected at most ${limit} code points`,
    ),
  );
}

export const identifier = v.pipe(v.string(), v.nonEmpty());
export const count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const ordinal = v.pipe(v.number(), v.integer(), v.minValue(1));
export const daysOfMonth = v.array(v.pipe(ordinal, v.maxValue(31)));
export const localDate = v.pipe(v.string(), v.check(isLocalDate));
export const timestamp = v.pipe(
  v.string(),
  v.check(
    text => TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
  ),
);
