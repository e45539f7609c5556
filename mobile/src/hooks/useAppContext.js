// Values that the app root provides, so that the UI kit can read them without knowing the store.
import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const BuildingContext = createContext(null);
export const OfflineContext = createContext(false);

/** Returns the object built by `createAppServices`. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useDeviceAdapters() {
  return useServices().deviceAdapters;
}

/** Returns `{ name, timeZone, currency, deskPhone }` while a user is signed in. */
export function useBuilding() {
  return useContext(BuildingContext);
}

export function useIsOffline() {
  return useContext(OfflineContext);
}
