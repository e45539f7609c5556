import * as accounts from '@fanlight/contracts/accounts';
import * as amenities from '@fanlight/contracts/amenities';
import * as audit from '@fanlight/contracts/audit';
import * as bookings from '@fanlight/contracts/bookings';
import * as building from '@fanlight/contracts/building';
import * as conversations from '@fanlight/contracts/conversations';
import * as events from '@fanlight/contracts/events';
import * as keycards from '@fanlight/contracts/keycards';
import * as listings from '@fanlight/contracts/listings';
import * as moderation from '@fanlight/contracts/moderation';
import * as offboarding from '@fanlight/contracts/offboarding';
import * as packages from '@fanlight/contracts/packages';
import * as pagination from '@fanlight/contracts/pagination';
import * as payments from '@fanlight/contracts/payments';
import * as polls from '@fanlight/contracts/polls';
import * as posts from '@fanlight/contracts/posts';
import * as profiles from '@fanlight/contracts/profiles';
import * as readers from '@fanlight/contracts/readers';
import * as requests from '@fanlight/contracts/requests';
import * as sessions from '@fanlight/contracts/sessions';
import * as units from '@fanlight/contracts/units';
import * as updates from '@fanlight/contracts/updates';
import * as users from '@fanlight/contracts/users';
import * as vendors from '@fanlight/contracts/vendors';
import * as visitors from '@fanlight/contracts/visitors';

const QUERY_SCHEMAS = {
  'GET /notifications': pagination.pageQuerySchema,
  'GET /users': users.userListQuerySchema,
  'GET /users/residents': users.residentListQuerySchema,
  'GET /users/approvals': pagination.pageQuerySchema,
  'GET /audit-entries': audit.auditListQuerySchema,
  'GET /building/time-zones': building.optionListQuerySchema,
  'GET /building/currencies': building.optionListQuerySchema,
  'GET /units': units.unitListQuerySchema,
  'POST /units/import': units.unitImportQuerySchema,
  'GET /keycards': keycards.keyCardListQuerySchema,
  'GET /readers': pagination.pageQuerySchema,
  'GET /access-events': readers.accessEventListQuerySchema,
  'GET /visitors': visitors.visitorListQuerySchema,
  'GET /visitors/desk': visitors.deskListQuerySchema,
  'GET /packages': packages.packageListQuerySchema,
  'GET /requests': requests.requestListQuerySchema,
  'GET /vendors': vendors.vendorListQuerySchema,
  'GET /amenities': amenities.amenityListQuerySchema,
  'GET /amenities/:id/slots': amenities.slotListQuerySchema,
  'GET /amenities/:id/bookings': amenities.affectedBookingsQuerySchema,
  'GET /bookings': bookings.bookingListQuerySchema,
  'GET /bookings/day': bookings.dayBookingsQuerySchema,
  'GET /charges': pagination.pageQuerySchema,
  'GET /charges/building': payments.monthPageQuerySchema,
  'GET /charges/export': payments.monthQuerySchema,
  'GET /updates': pagination.pageQuerySchema,
  'GET /events': events.eventListQuerySchema,
  'GET /events/:id/attendees': pagination.pageQuerySchema,
  'GET /polls': pagination.pageQuerySchema,
  'GET /posts': pagination.pageQuerySchema,
  'GET /posts/:id/comments': pagination.pageQuerySchema,
  'GET /listings': listings.listingListQuerySchema,
  'GET /reports': pagination.pageQuerySchema,
  'GET /neighbors': conversations.neighborQuerySchema,
  'GET /conversations': pagination.pageQuerySchema,
  'GET /conversations/:id/messages': pagination.pageQuerySchema,
  'GET /blocks': pagination.pageQuerySchema,
};

const BODY_SCHEMAS = {
  'POST /auth/signup': accounts.signUpSchema,
  'POST /auth/reset-password': accounts.passwordResetSchema,
  'POST /auth/login': sessions.signInSchema,
  'POST /auth/refresh': sessions.refreshTokenSchema,
  'POST /auth/logout': sessions.refreshTokenSchema,
  'POST /auth/change-password': accounts.passwordChangeSchema,
  'POST /auth/delete-account': offboarding.accountDeletionSchema,
  'PATCH /me': profiles.profileSchema,
  'POST /users/approve': users.bulkApprovalSchema,
  'POST /users/invitations': users.invitationSchema,
  'PATCH /users/:id': users.userAssignmentSchema,
  'PUT /building': building.buildingSchema,
  'POST /units': units.unitSchema,
  'POST /units/generate': units.unitLayoutSchema,
  'PATCH /units/:id': units.unitSchema,
  'POST /keycards': keycards.reissueSchema,
  'POST /keycards/verify': keycards.verificationSchema,
  'POST /readers': readers.readerSchema,
  'POST /readers/verify': keycards.verificationSchema,
  'POST /visitors': visitors.visitorSchema,
  'PATCH /visitors/:id': visitors.visitorSchema,
  'POST /visitors/walk-ins': visitors.walkInSchema,
  'POST /packages': packages.packageSchema,
  'POST /packages/:id/collect': packages.packageCollectionSchema,
  'POST /requests': requests.requestSchema,
  'POST /requests/:id/status': requests.requestStatusSchema,
  'POST /requests/:id/assign': requests.requestAssignmentSchema,
  'POST /requests/:id/comments': requests.requestCommentSchema,
  'POST /vendors': vendors.vendorSchema,
  'PATCH /vendors/:id': vendors.vendorSchema,
  'POST /amenities': amenities.amenitySchema,
  'PATCH /amenities/:id': amenities.amenitySchema,
  'POST /amenities/:id/closures': amenities.closureSchema,
  'POST /bookings': bookings.bookingSchema,
  'POST /bookings/:id/cancel': bookings.cancellationSchema,
  'POST /updates': updates.updateSchema,
  'PATCH /updates/:id': updates.updateSchema,
  'POST /events': events.eventSchema,
  'PATCH /events/:id': events.eventSchema,
  'POST /polls': polls.pollSchema,
  'POST /polls/:id/votes': polls.voteSchema,
  'POST /posts': posts.postSchema,
  'POST /posts/:id/comments': posts.postCommentSchema,
  'POST /listings': listings.listingSchema,
  'PATCH /listings/:id': listings.listingSchema,
  'POST /reports': moderation.reportSchema,
  'POST /conversations': conversations.conversationSchema,
  'PATCH /conversations/:id': conversations.groupNameSchema,
  'POST /conversations/:id/read': conversations.readPositionSchema,
  'POST /conversations/:id/members': conversations.groupMembersSchema,
  'SOCKET message:send': conversations.messageSchema,
};

/** Returns `{ query, body }`: the names of the fields that the endpoint of `rule` reads, optional ones included. */
export function getInputFieldNames({ method, path }) {
  const listFieldNames = (schemas) => Object.keys(schemas[`${method} ${path}`]?.fields ?? {});
  return { query: listFieldNames(QUERY_SCHEMAS), body: listFieldNames(BODY_SCHEMAS) };
}
