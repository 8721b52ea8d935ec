/** Sort comparator for ids, timestamps and localDates; ignores the locale. */
export function compareCodeUnits(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
