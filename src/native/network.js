import NetInfo from '@react-native-community/netinfo';

// The reachability probe would contact a third party, and only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Calls `listener` with the current state and then on every change. An
   * undetermined state counts as online, so that requests are still attempted.
   *
   * @param {(isOnline: boolean) => void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribe(listener) {
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};
