/** Adds a switch to `deviceConnectivity`. While it is on, callables fail and Firestore is closed. */
export function createSwitchableConnectivity(deviceConnectivity) {
  const listeners = new Set();
  let isForcedOffline = false;
  let isOnline = deviceConnectivity.getIsOnline();

  function updateStatus() {
    if (isOnline === (deviceConnectivity.getIsOnline() && !isForcedOffline)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  }
  deviceConnectivity.subscribe(updateStatus);

  return {
    getIsOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsForcedOffline(value) {
      isForcedOffline = value;
      updateStatus();
    },
  };
}
