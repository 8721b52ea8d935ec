export function createFakeSystemSettings() {
  const calls = [];
  return {
    uses24HourClock: () => false,
    applyAppearance: appearance => calls.push(`applyAppearance:${appearance}`),
    openAppSettings: async () => calls.push('openAppSettings'),

    calls,
  };
}
