export function createFakeLinks({initialUrl = null} = {}) {
  const listeners = new Set();
  return {
    subscribeToLinks(listener) {
      listeners.add(listener);
      if (initialUrl !== null) {
        Promise.resolve(initialUrl).then(listener);
      }
      return () => listeners.delete(listener);
    },

    openLink: url => listeners.forEach(listener => listener(url)),
  };
}
