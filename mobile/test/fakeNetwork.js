const listeners = new Set();
let isConnected = true;

export const netInfoModule = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

/** Sets what NetInfo reports. `false` is airplane mode. */
export function setNetworkConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}
