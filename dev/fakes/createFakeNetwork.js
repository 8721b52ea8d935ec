export function createFakeNetwork() {
  const listeners = new Set();
  return {
    subscribeToConnection(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setIsConnected: isConnected =>
      listeners.forEach(listener => listener(isConnected)),
  };
}
