/**
 * Android's on-device model (ML Kit) sends usage metrics to Google, which the
 * app's privacy statement excludes, so suggestions are always unavailable.
 */
export function createTopicAI() {
  return {
    isAvailable: () => false,
    suggestReferences: async () => 'unavailable',
  };
}
