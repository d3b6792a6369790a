import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google address. Requests to our API are the real test.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isOnline)` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener) {
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
