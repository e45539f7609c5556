import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from './fakeBackend';
import { fillField, renderApp } from './renderApp';
import { RESIDENT } from './userFixtures';

export const REQUEST_DESCRIPTION = 'The kitchen tap leaks.';

export function buildRequest(overrides = {}) {
  const createdAt = new Date().toISOString();
  return {
    id: 'request-1',
    number: 1042,
    residentId: RESIDENT.id,
    residentName: RESIDENT.name,
    residentPhone: '+1 212 555 0111',
    unitLabel: RESIDENT.unitLabel,
    category: 'plumbing',
    description: REQUEST_DESCRIPTION,
    photoUrls: [],
    thumbnailUrls: [],
    entryAllowed: true,
    priority: 'normal',
    status: 'submitted',
    assigneeId: null,
    assignee: null,
    createdAt,
    history: [{ status: 'submitted', byId: RESIDENT.id, byName: RESIDENT.name, at: createdAt }],
    comments: [],
    ...overrides,
  };
}

/** Routes of a backend that lists each request posted to it. */
function buildRequestRoutes() {
  const requests = [];
  return {
    'GET /requests': () => buildPage(requests),
    'POST /uploads': { id: 'upload-1' },
    'POST /requests': ({ body }) => {
      requests.push(buildRequest({ id: body.id }));
      return requests.at(-1);
    },
  };
}

/** Opens the request form and fills its required fields. */
export async function renderFilledRequestForm({ user, routes } = {}) {
  const app = await renderApp({
    user,
    screenName: 'RequestForm',
    routes: { ...buildRequestRoutes(), ...routes },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Plumbing' }));
  await fillField('Description', REQUEST_DESCRIPTION);
  return app;
}
