import { addHours } from 'date-fns';
import { BOOKING_DATE, buildAmenityInput, createAmenityBooking, SLOT_START } from '../bookingFixtures.js';
import { createPackage } from '../packageFixtures.js';
import { buildRequestInput, createRequest } from '../requestFixtures.js';
import { buildVisitorInput, createVisitor } from '../visitorFixtures.js';
import { postAs, targetRecord } from './requestBuilders.js';

export const OWNER_REQUEST_DESCRIPTION = 'The lock of my door is broken.';

const CLOSURE_INPUT = { start: SLOT_START, end: addHours(SLOT_START, 2) };
const COLLECTION_INPUT = { collectorName: 'Sam Okafor' };
const VENDOR_INPUT = { name: 'Corner Bakery', category: 'Food & drink' };

const createOwnVisitor = ({ owner }) => createVisitor(owner);
const createOwnPackage = ({ staff, owner }) => createPackage(staff, owner);
const createOwnRequest = ({ owner }) => createRequest(owner, { description: OWNER_REQUEST_DESCRIPTION });
const createVendor = ({ manager }) => postAs(manager, '/vendors', VENDOR_INPUT);
const createInactiveVendor = ({ manager }) => postAs(manager, '/vendors', { ...VENDOR_INPUT, active: false });
const createFreeAmenity = ({ manager }) => postAs(manager, '/amenities', buildAmenityInput());

async function createCheckedInVisitor(callers) {
  const visitor = await createOwnVisitor(callers);
  return postAs(callers.staff, `/visitors/${visitor.id}/check-in`);
}

async function createCollectedPackage(callers) {
  const parcel = await createOwnPackage(callers);
  return postAs(callers.staff, `/packages/${parcel.id}/collect`, COLLECTION_INPUT);
}

async function createClosure(callers) {
  const amenity = await createFreeAmenity(callers);
  return postAs(callers.manager, `/amenities/${amenity.id}/closures`, CLOSURE_INPUT);
}

async function createUnpaidBooking({ manager, owner }) {
  const amenity = await postAs(manager, '/amenities', buildAmenityInput({ feeCents: 4000 }));
  return createAmenityBooking(owner, amenity);
}

export const SERVICE_REQUESTS = {
  'POST /visitors': () => ({ body: buildVisitorInput() }),
  'GET /visitors/:id': targetRecord(createOwnVisitor),
  'PATCH /visitors/:id': targetRecord(createOwnVisitor, { body: { name: 'Alex Kim' } }),
  'POST /visitors/:id/cancel': targetRecord(createOwnVisitor),
  'GET /visitors/desk': async (callers) => ({
    query: { search: (await createOwnVisitor(callers)).passCode },
  }),
  'POST /visitors/walk-ins': ({ owner }) => ({ body: { name: 'Alex', type: 'guest', unitId: owner.unitId } }),
  'POST /visitors/:id/check-in': targetRecord(createOwnVisitor),
  'POST /visitors/:id/undo-check-in': targetRecord(createCheckedInVisitor),
  'POST /packages': ({ owner }) => ({ body: { unitId: owner.unitId, carrier: 'UPS' } }),
  'GET /packages/:id': targetRecord(createOwnPackage),
  'DELETE /packages/:id': targetRecord(createOwnPackage),
  'POST /packages/:id/collect': targetRecord(createOwnPackage, { body: COLLECTION_INPUT }),
  'POST /packages/:id/undo-collection': targetRecord(createCollectedPackage),

  'POST /requests': () => ({ body: buildRequestInput() }),
  'GET /requests/:id': targetRecord(createOwnRequest),
  'POST /requests/:id/status (start)': targetRecord(createOwnRequest, { body: { status: 'in_progress' } }),
  'POST /requests/:id/status (cancel)': targetRecord(createOwnRequest, { body: { status: 'cancelled' } }),
  'POST /requests/:id/assign': async (callers) => {
    const { id } = await createOwnRequest(callers);
    return { id, body: { assigneeId: callers.staff.id } };
  },
  'POST /requests/:id/comments': targetRecord(createOwnRequest, { body: { text: 'Any news?' } }),
  'POST /vendors': () => ({ body: VENDOR_INPUT }),
  'GET /vendors/:id': targetRecord(createVendor),
  'GET /vendors/:id (inactive)': targetRecord(createInactiveVendor),
  'PATCH /vendors/:id': targetRecord(createVendor, { body: { dealText: '10% off' } }),
  'DELETE /vendors/:id': targetRecord(createVendor),

  'POST /amenities': () => ({ body: buildAmenityInput() }),
  'GET /amenities/:id': targetRecord(createFreeAmenity),
  'PATCH /amenities/:id': targetRecord(createFreeAmenity, { body: { capacity: 2 } }),
  'GET /amenities/:id/slots': targetRecord(createFreeAmenity, { query: { date: BOOKING_DATE } }),
  'GET /amenities/:id/bookings': targetRecord(createFreeAmenity),
  'POST /amenities/:id/closures': targetRecord(createFreeAmenity, { body: CLOSURE_INPUT }),
  'DELETE /amenity-closures/:id': targetRecord(createClosure),
  'POST /amenities/:id/archive': targetRecord(createFreeAmenity),
  'POST /amenities/:id/restore': targetRecord(createFreeAmenity),
  'POST /bookings': async (callers) => {
    const amenity = await createFreeAmenity(callers);
    return { body: { amenityId: amenity.id, start: SLOT_START } };
  },
  'GET /bookings/:id': targetRecord(createUnpaidBooking),
  'POST /bookings/:id/pay': targetRecord(createUnpaidBooking),
  'POST /bookings/:id/cancel': targetRecord(createUnpaidBooking),
  'GET /charges/building': () => ({ query: { month: '2027-01' } }),
  'GET /charges/export': () => ({ query: { month: '2027-01' } }),
};
