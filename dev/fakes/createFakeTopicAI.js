// The last reference does not exist: the real model also invents references.
const DEFAULT_REFERENCES = [
  'Isaiah 41:10',
  'Psalm 121:1-2',
  'Romans 8:28',
  'Hezekiah 4:12',
];

/** `status` is `'available'`, `'unavailable'`, `'loading'` or `'failing'`. */
export function createFakeTopicAI({
  status = 'unavailable',
  references = DEFAULT_REFERENCES,
} = {}) {
  const topicAI = {
    status,
    isAvailable: () => topicAI.status !== 'unavailable',
    async suggestReferences() {
      if (topicAI.status === 'loading') {
        return new Promise(() => {});
      }
      if (topicAI.status === 'failing') {
        throw Object.assign(new Error('Generation error'), {code: 'AppleLLM'});
      }
      return topicAI.isAvailable() ? references : 'unavailable';
    },
  };
  return topicAI;
}
