import { addDays } from 'date-fns';
import { buildAccount } from './accountFixtures';
import { AMENITY, buildBooking } from './bookingFixtures';
import { buildConversation, buildMessage, NEIGHBOR } from './conversationFixtures';
import { buildPage } from './fakeBackend';
import { buildKeyCard } from './keyCardFixtures';
import { buildListing } from './listingFixtures';
import { buildNotification } from './notificationFixtures';
import { buildPost, buildPostComment } from './postFixtures';
import { buildRequest } from './requestFixtures';
import { buildUpdate } from './updateFixtures';
import { MANAGER, RESIDENT, STAFF } from './userFixtures';
import { buildVisitor } from './visitorFixtures';

/** The text that the only row of each list shows. */
export const ROW_TEXT = 'Juniper';

const createdAt = new Date().toISOString();
const tomorrow = addDays(new Date(), 1).toISOString();

const PERSON = { ...NEIGHBOR, name: ROW_TEXT };
const ACCOUNT = buildAccount({ name: ROW_TEXT });
const BOOKING = buildBooking({ amenityName: ROW_TEXT });
const REQUEST = buildRequest({ description: ROW_TEXT });
const UPDATE = buildUpdate({ title: ROW_TEXT });
const VISITOR = buildVisitor({ name: ROW_TEXT });
const ACCESS_EVENT = { id: 'entry-1', holder: PERSON, readerName: 'Front door', granted: true, createdAt };
const AUDIT_ENTRY = { id: 'entry-1', action: 'account.approved', subjectName: ROW_TEXT, createdAt };
const CHARGE = { id: 'charge-1', description: ROW_TEXT, amountCents: 2500, currency: 'USD', createdAt };
const CHARGE_TOTALS = { chargedCents: 2500, refundedCents: 0, netCents: 2500 };
const EVENT = {
  id: 'event-1',
  title: ROW_TEXT,
  scene: 'lounge',
  start: tomorrow,
  end: tomorrow,
  capacity: 6,
  rsvpCount: 1,
};
const PARCEL = { id: 'package-1', carrier: ROW_TEXT, status: 'waiting', recipients: [], createdAt };
const POLL = { id: 'poll-1', question: ROW_TEXT, options: [], totalVotes: null, closesAt: tomorrow };
const REPORTED_POST = {
  ...buildPost({ text: ROW_TEXT }),
  targetType: 'post',
  title: null,
  photoUrls: [],
  thumbnailUrls: [],
  priceCents: null,
  reasons: [{ reason: null, count: 1 }],
};
const VENDOR = { id: 'vendor-1', name: ROW_TEXT, category: 'Pets', dealText: '15% off', active: true };

function buildSectionTarget(tabName, sectionName) {
  return ['Tabs', { screen: tabName, params: { screen: sectionName } }];
}

/** A row is `[path, navigation arguments, item, extra page fields?]`. */
const RESIDENT_LISTS = [
  ['/updates', ['Updates'], UPDATE],
  ['/notifications', ['Inbox'], buildNotification({ title: ROW_TEXT })],
  ['/visitors', ['Visitors'], VISITOR],
  ['/packages', ['Packages'], PARCEL],
  ['/bookings', ['Bookings'], BOOKING, { counts: { upcoming: 1 } }],
  ['/charges', ['Charges'], CHARGE],
  ['/blocks', ['BlockedPeople'], { id: PERSON.id, person: PERSON }],
  ['/neighbors', ['NewConversation'], PERSON],
  ['/posts/post-1/comments', ['Post', { id: 'post-1' }], buildPostComment({ text: ROW_TEXT })],
  [
    '/conversations/conversation-1/messages',
    ['Thread', { id: 'conversation-1' }],
    buildMessage(1, { text: ROW_TEXT }),
  ],
  ['/posts', buildSectionTarget('Community', 'Feed'), buildPost({ text: ROW_TEXT })],
  ['/conversations', buildSectionTarget('Community', 'Messages'), buildConversation({ peer: PERSON })],
  ['/events', buildSectionTarget('Community', 'Events'), EVENT],
  ['/polls', buildSectionTarget('Community', 'Polls'), POLL],
  ['/requests', buildSectionTarget('Services', 'Requests'), REQUEST],
  ['/amenities', buildSectionTarget('Services', 'Amenities'), { ...AMENITY, name: ROW_TEXT }],
  ['/vendors', buildSectionTarget('Services', 'Vendors'), VENDOR, { categories: [VENDOR.category] }],
  ['/listings', ['Tabs', { screen: 'Marketplace' }], buildListing({ title: ROW_TEXT })],
];

const STAFF_LISTS = [
  ['/requests', buildSectionTarget('Services', 'Requests'), REQUEST],
  ['/visitors/desk', ['VisitorDesk'], VISITOR],
  ['/bookings/day', ['DayBookings'], BOOKING],
  ['/users/residents', ['ResidentLookup'], ACCOUNT],
];

const MANAGER_LISTS = [
  ['/users', ['People'], ACCOUNT],
  ['/users/approvals', ['Approvals'], ACCOUNT],
  ['/units', ['Units'], { id: 'unit-1', label: '2B', floor: 2, residentNames: [ROW_TEXT] }],
  ['/keycards', ['KeyCards'], buildKeyCard({ holder: PERSON })],
  ['/readers', ['Readers'], { id: 'reader-1', name: ROW_TEXT, lastSeenAt: null }],
  ['/access-events', ['AccessLog'], ACCESS_EVENT],
  ['/audit-entries', ['AuditLog'], AUDIT_ENTRY],
  ['/reports', ['Reports'], REPORTED_POST],
  ['/charges/building', ['BuildingCharges'], CHARGE, { totals: CHARGE_TOTALS }],
  ['/events/event-1/attendees', ['EventAttendees', { id: 'event-1' }], { ...PERSON, respondedAt: createdAt }],
];

// The records that a list of comments or messages is shown under.
const PARENT_ROUTES = {
  'GET /posts/post-1': buildPost(),
  'GET /conversations/conversation-1': buildConversation(),
};

export const HOME = {
  updates: [UPDATE],
  unreadNotificationCount: 0,
  personal: null,
  desk: null,
  management: null,
};

function buildListScreens(user, lists) {
  return lists.map(([path, target, item, pageFields]) => ({
    user,
    path,
    target,
    routes: { ...PARENT_ROUTES, [`GET ${path}`]: buildPage([item], pageFields) },
  }));
}

/** Every screen that shows a list. `target` holds the arguments of `openScreen`. */
export const LIST_SCREENS = [
  { user: RESIDENT, path: '/home', target: ['Tabs'], routes: { 'GET /home': HOME } },
  ...buildListScreens(RESIDENT, RESIDENT_LISTS),
  ...buildListScreens(STAFF, STAFF_LISTS),
  ...buildListScreens(MANAGER, MANAGER_LISTS),
];
