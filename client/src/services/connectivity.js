import NetInfo from '@react-native-community/netinfo';

/** Reports what the device believes. Requests can still fail while it reports a connection. */
export function createConnectivity() {
  const listeners = new Set();
  let isOnline = true;

  // The default reachability test requests a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    getIsOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
