/** Returns the cell colors for 0 to 3 kinds of activity on a date. */
export function getActivityColors({border, accent}) {
  return [`${border}99`, `${accent}59`, `${accent}A6`, accent];
}
