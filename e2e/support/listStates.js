import { captureScreen } from './captureScreen.js';
import { test } from './fixtures.js';
import { failRequests, stallRequests, stubEmptyList } from './responses.js';

/** Declares the loading, error and empty screenshots of the list at `pathname`. `openList(page)` opens its screen. */
export function testListStates({ name, personKey, pathname, emptyText, emptyFields, openList }) {
  const states = [
    { state: 'loading', interceptRequests: stallRequests, readyText: 'Loading' },
    { state: 'error', interceptRequests: failRequests, readyText: 'Try again' },
    { state: 'empty', interceptRequests: stubEmptyList, readyText: emptyText },
  ];
  for (const { state, interceptRequests, readyText } of states) {
    test(`${name} ${state}`, async ({ openApp }) => {
      const page = await openApp(personKey);
      await interceptRequests(page, pathname, emptyFields);
      await openList(page);
      await captureScreen(page, `${name}-${state}`, { readyText });
    });
  }
}
