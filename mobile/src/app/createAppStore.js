import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { connectivitySlice } from '../api/connectivitySlice';
import { keyCardSlice } from '../features/keycards/keyCardSlice';
import { outboxSlice } from '../features/outbox/outboxSlice';
import { sessionSlice } from '../features/session/sessionSlice';

/** Thunks receive `services` as their third argument. */
export function createAppStore(services) {
  return configureStore({
    reducer: combineSlices(baseApi, connectivitySlice, keyCardSlice, outboxSlice, sessionSlice),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole query cache on every action, which makes a development build stutter.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
