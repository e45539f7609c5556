import { registerAccountRoutes } from '../domains/accounts/accountRoutes.js';
import { registerAmenityRoutes } from '../domains/amenities/amenityRoutes.js';
import { registerAuditRoutes } from '../domains/audit/auditRoutes.js';
import { registerBlockRoutes } from '../domains/blocks/blockRoutes.js';
import { registerBookingRoutes } from '../domains/bookings/bookingRoutes.js';
import { registerBuildingRoutes, registerPublicBuildingRoutes } from '../domains/building/buildingRoutes.js';
import { registerConversationRoutes } from '../domains/conversations/conversationRoutes.js';
import { registerEventRoutes } from '../domains/events/eventRoutes.js';
import { registerHomeRoutes } from '../domains/home/homeRoutes.js';
import { registerKeyCardRoutes } from '../domains/keycards/keyCardRoutes.js';
import { registerListingRoutes } from '../domains/listings/listingRoutes.js';
import { registerModerationRoutes } from '../domains/moderation/moderationRoutes.js';
import { registerInboxRoutes } from '../domains/notifications/inboxRoutes.js';
import { registerPushPollRoutes, registerPushTokenRoutes } from '../domains/notifications/pushRoutes.js';
import { registerAccountDeletionRoutes } from '../domains/offboarding/accountDeletionRoutes.js';
import { registerMoveOutRoutes } from '../domains/offboarding/moveOutRoutes.js';
import { registerPackageRoutes } from '../domains/packages/packageRoutes.js';
import { registerPaymentRoutes } from '../domains/payments/paymentRoutes.js';
import { registerPollRoutes } from '../domains/polls/pollRoutes.js';
import { registerPostRoutes } from '../domains/posts/postRoutes.js';
import { registerProfileRoutes } from '../domains/profiles/profileRoutes.js';
import { registerDoorRoutes } from '../domains/readers/doorRoutes.js';
import { registerReaderRoutes } from '../domains/readers/readerRoutes.js';
import { registerRequestRoutes } from '../domains/requests/requestRoutes.js';
import { registerSessionRoutes } from '../domains/sessions/sessionRoutes.js';
import { registerUnitRoutes } from '../domains/units/unitRoutes.js';
import { registerUpdateRoutes } from '../domains/updates/updateRoutes.js';
import { registerPhotoRoutes, registerUploadRoutes } from '../domains/uploads/uploadRoutes.js';
import { registerUserRoutes } from '../domains/users/userRoutes.js';
import { registerVendorRoutes } from '../domains/vendors/vendorRoutes.js';
import { registerVisitorRoutes } from '../domains/visitors/visitorRoutes.js';

/** Routes that need no token, or that check a credential of their own. */
export function registerPublicRoutes(router, context) {
  registerSessionRoutes(router, context);
  registerAccountRoutes(router, context);
  registerAccountDeletionRoutes(router, context);
  registerPublicBuildingRoutes(router, context);
  registerDoorRoutes(router, context);
  registerPushPollRoutes(router, context);
  registerPhotoRoutes(router, context);
}

/** Routes that only an active user reaches. They read that user from `request.user`. */
export function registerActiveUserRoutes(router, context) {
  registerHomeRoutes(router, context);
  registerProfileRoutes(router, context);
  registerUserRoutes(router, context);
  registerMoveOutRoutes(router, context);
  registerBuildingRoutes(router, context);
  registerUnitRoutes(router, context);
  registerKeyCardRoutes(router, context);
  registerReaderRoutes(router, context);
  registerVisitorRoutes(router, context);
  registerPackageRoutes(router, context);
  registerUpdateRoutes(router, context);
  registerInboxRoutes(router, context);
  registerPushTokenRoutes(router, context);
  registerUploadRoutes(router, context);
  registerRequestRoutes(router, context);
  registerAmenityRoutes(router, context);
  registerBookingRoutes(router, context);
  registerPaymentRoutes(router, context);
  registerVendorRoutes(router, context);
  registerPostRoutes(router, context);
  registerConversationRoutes(router, context);
  registerBlockRoutes(router, context);
  registerEventRoutes(router, context);
  registerPollRoutes(router, context);
  registerListingRoutes(router, context);
  registerModerationRoutes(router, context);
  registerAuditRoutes(router, context);
}
