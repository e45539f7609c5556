import { addHours } from 'date-fns';
import { buildAccount } from '../../test/accountFixtures';
import { AMENITY, buildBooking } from '../../test/bookingFixtures';
import { buildConversation, buildMessage, NEIGHBOR } from '../../test/conversationFixtures';
import { buildPage } from '../../test/fakeBackend';
import { recordRequests, renderIdleApp } from '../../test/idleApp';
import { buildCredential } from '../../test/keyCardFixtures';
import { buildListing } from '../../test/listingFixtures';
import { buildPost } from '../../test/postFixtures';
import { openScreen } from '../../test/renderApp';
import { buildRequest } from '../../test/requestFixtures';
import { buildUpdate } from '../../test/updateFixtures';
import { BUILDING, MANAGER } from '../../test/userFixtures';
import { buildVisitor } from '../../test/visitorFixtures';
import { ACTIVE_USER_ROUTES } from './activeUserRoutes';

const MAX_REQUEST_COUNT = 2;
const NOW = new Date().toISOString();
const LATER = addHours(NOW, 2).toISOString();
const id = '1';
const PARCEL = { id, unitLabel: '12B', carrier: 'UPS', status: 'waiting', recipients: [], createdAt: NOW };

const EMPTY_LIST_PATHS = [
  '/access-events',
  '/amenities/1/slots',
  '/audit-entries',
  '/blocks',
  '/bookings/day',
  '/charges',
  '/charges/building',
  '/events',
  '/events/1/attendees',
  '/keycards',
  '/neighbors',
  '/notifications',
  '/packages',
  '/polls',
  '/posts/1/comments',
  '/readers',
  '/reports',
  '/units',
  '/updates',
  '/users/approvals',
  '/users/residents',
  '/vendors',
  '/visitors',
  '/visitors/desk',
];

// Every request must succeed, because an error state would hide the requests that follow it.
const RESPONSES = {
  ...Object.fromEntries(EMPTY_LIST_PATHS.map((path) => [`GET ${path}`, buildPage([])])),
  'GET /amenities': buildPage([AMENITY]),
  'GET /amenities/1': { ...AMENITY, id },
  'GET /amenities/1/bookings': buildPage([], { totals: { bookingCount: 0 } }),
  'GET /bookings': buildPage([buildBooking()], { counts: { upcoming: 1 } }),
  'GET /bookings/1': buildBooking({ id }),
  'GET /building': { ...BUILDING, isConfigured: true },
  'GET /conversations': buildPage([buildConversation({ id })], { unreadCount: 0 }),
  'GET /conversations/1': buildConversation({ id }),
  'GET /conversations/1/messages': buildPage([buildMessage(1)]),
  'GET /events/1': {
    id,
    title: 'Social',
    scene: 'party',
    start: NOW,
    end: LATER,
    capacity: null,
    rsvpCount: 0,
  },
  'GET /keycard': buildCredential(),
  'GET /listings': buildPage([buildListing()]),
  'GET /listings/1': buildListing({ id }),
  'GET /packages/1': PARCEL,
  'GET /posts': buildPage([buildPost()]),
  'GET /posts/1': buildPost({ id }),
  'GET /requests': buildPage([buildRequest()]),
  'GET /requests/1': buildRequest({ id }),
  'GET /updates/1': buildUpdate({ id }),
  'GET /users': buildPage([buildAccount()], { counts: { residents: 1, team: 1, pending: 0 } }),
  'GET /users/1': buildAccount({ id }),
  'GET /users/1/move-out': { user: buildAccount({ id }) },
  'GET /vendors/1': { id, name: 'Juniper Bakery', category: 'Food & drink' },
  'GET /visitors/1': buildVisitor({ id }),
};

// Every other screen takes `{ id }` or nothing.
const PARAMS_BY_SCREEN = {
  AmenityClosure: { amenity: { ...AMENITY, id } },
  BookingCancellation: { booking: buildBooking() },
  CollectionForm: { parcel: PARCEL },
  GroupForm: { people: [NEIGHBOR] },
  IssuedCode: { user: buildAccount(), code: 'ABCD-EFGH', expiresAt: LATER },
  UnitTransfer: { user: buildAccount() },
};

const STACK_SCREENS = ACTIVE_USER_ROUTES.map(({ name }) => [name, name, PARAMS_BY_SCREEN[name] ?? { id }]);

const TAB_SCREENS = [
  ['Community', 'Feed'],
  ['Community', 'Messages'],
  ['Community', 'Events'],
  ['Community', 'Polls'],
  ['Services', 'Requests'],
  ['Services', 'Amenities'],
  ['Services', 'Vendors'],
  ['Marketplace'],
  ['More'],
].map(([tab, section]) => [section ?? tab, 'Tabs', { screen: tab, params: { screen: section } }]);

it.each([...STACK_SCREENS, ...TAB_SCREENS])(
  `opens %s with at most ${MAX_REQUEST_COUNT} requests`,
  async (_title, screenName, params) => {
    const { backend } = await renderIdleApp({ user: MANAGER, routes: RESPONSES });

    const routes = await recordRequests(backend, () => openScreen(screenName, params));

    expect(routes.filter((route) => !(route in RESPONSES))).toEqual([]);
    expect(routes.length).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
  },
);
