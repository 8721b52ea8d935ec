import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The library's reachability check requests a Google URL every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribeToConnection: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected === true)),
  };
}
