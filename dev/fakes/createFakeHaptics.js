export function createFakeHaptics() {
  const calls = [];
  return {
    playTap: () => calls.push('playTap'),
    playSuccess: () => calls.push('playSuccess'),

    calls,
  };
}
