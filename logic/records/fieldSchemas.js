// Every record is validated as it is read, so each field is one check and not a
// valibot pipe, which costs several calls.
import * as v from 'valibot';

import {isLocalDate} from '../dates/localDates';
import {countCodePoints} from '../text/countCodePoints';

// Timestamps are compared as strings, so only the toISOString form is valid.
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

function createStringSchema(isValid, expectedForm) {
  return v.custom(
    value => typeof value === 'string' && isValid(value),
    `Expected ${expectedForm}`,
  );
}

function createIntegerSchema(minimum) {
  return v.custom(
    value => Number.isInteger(value) && value >= minimum,
    ({received}) =>
      `Expected an integer of at least ${minimum} but received ${received}`,
  );
}

export function createTextSchema(limit) {
  return createStringSchema(
    text => text.length <= limit || countCodePoints(text) <= limit,
    `a string of at most ${limit} code points`,
  );
}

export const identifier = createStringSchema(Boolean, 'a non-empty string');
export const count = createIntegerSchema(0);
export const ordinal = createIntegerSchema(1);
export const daysOfMonth = v.array(v.pipe(ordinal, v.maxValue(31)));
export const localDate = createStringSchema(isLocalDate, 'a YYYY-MM-DD date');
export const timestamp = createStringSchema(
  text => TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
  'an ISO timestamp in UTC',
);
