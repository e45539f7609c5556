export function createListenerSet() {
  const listeners = new Set();
  return {
    /** Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (...parameters) => listeners.forEach((listener) => listener(...parameters)),
  };
}

/** Combines cleanup functions into one. */
export function combineCleanups(...cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}
