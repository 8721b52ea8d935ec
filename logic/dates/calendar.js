import moment from 'moment';

import {addDays, getWeekday} from './localDates';

// A month is a `YYYY-MM` string. A week starts on Sunday.
const DAYS_PER_WEEK = 7;

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

export function getYear(localDateOrMonth) {
  return Number(localDateOrMonth.slice(0, 4));
}

export function addMonths(month, monthCount) {
  return moment.utc(month).add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthsOfYear(year) {
  return Array.from({length: 12}, (_, index) => addMonths(`${year}-01`, index));
}

export function getWeekDates(localDate) {
  const sunday = addDays(localDate, -getWeekday(localDate));
  return Array.from({length: DAYS_PER_WEEK}, (_, index) =>
    addDays(sunday, index),
  );
}

/** Returns whole weeks, so the first and last include adjacent months' dates. */
export function getMonthWeeks(month) {
  const weeks = [];
  let week = getWeekDates(`${month}-01`);
  while (getMonth(week[0]) <= month) {
    weeks.push(week);
    week = getWeekDates(addDays(week[0], DAYS_PER_WEEK));
  }
  return weeks;
}
