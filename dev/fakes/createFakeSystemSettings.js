export function createFakeSystemSettings() {
  const calls = [];
  let {timeZone} = new Intl.DateTimeFormat().resolvedOptions();

  return {
    getTimeZone: () => timeZone,
    uses24HourClock: () => false,
    applyAppearance: appearance => calls.push(`applyAppearance:${appearance}`),
    openAppSettings: async () => calls.push('openAppSettings'),

    calls,
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
  };
}
