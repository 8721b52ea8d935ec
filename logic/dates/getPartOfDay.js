export function getPartOfDay(localHour) {
  if (localHour < 4 || localHour >= 17) {
    return 'evening';
  }
  return localHour < 12 ? 'morning' : 'afternoon';
}
