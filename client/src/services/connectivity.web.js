const EVENT_NAMES = ['online', 'offline'];

/** NetInfo follows `navigator.connection` in Chromium, which misses some reconnections. */
export function createConnectivity() {
  return {
    getIsOnline: () => navigator.onLine,
    subscribe(listener) {
      const notifyListener = () => listener(navigator.onLine);
      EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
      return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
    },
  };
}
