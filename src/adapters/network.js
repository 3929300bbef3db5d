import NetInfo from '@react-native-community/netinfo';

// `isConnected` is also false for an unknown type, and `isInternetReachable`
// says nothing about a server on the local network.
function hasNetwork({ type }) {
  return type !== 'none';
}

export function createNetwork() {
  // The reachability check would poll a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async getIsOnline() {
      // `fetch` returns a cached state, which is stale after a suspension.
      return hasNetwork(await NetInfo.refresh());
    },

    onChange(callback) {
      let isOnline = true;
      return NetInfo.addEventListener(state => {
        if (hasNetwork(state) !== isOnline) {
          isOnline = hasNetwork(state);
          callback(isOnline);
        }
      });
    },
  };
}
