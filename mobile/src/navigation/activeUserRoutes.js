import { MainTabs } from './MainTabs';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { AMENITY_ROUTES } from './routes/amenityRoutes';
import { AUDIT_ROUTES } from './routes/auditRoutes';
import { BUILDING_ROUTES } from './routes/buildingRoutes';
import { CONVERSATION_ROUTES } from './routes/conversationRoutes';
import { EVENT_ROUTES } from './routes/eventRoutes';
import { KEY_CARD_ROUTES } from './routes/keyCardRoutes';
import { LISTING_ROUTES } from './routes/listingRoutes';
import { MODERATION_ROUTES } from './routes/moderationRoutes';
import { OFFBOARDING_ROUTES } from './routes/offboardingRoutes';
import { PACKAGE_ROUTES } from './routes/packageRoutes';
import { PAYMENT_ROUTES } from './routes/paymentRoutes';
import { POLL_ROUTES } from './routes/pollRoutes';
import { POST_ROUTES } from './routes/postRoutes';
import { REQUEST_ROUTES } from './routes/requestRoutes';
import { UPDATE_ROUTES } from './routes/updateRoutes';
import { USER_ROUTES } from './routes/userRoutes';
import { VENDOR_ROUTES } from './routes/vendorRoutes';
import { VISITOR_ROUTES } from './routes/visitorRoutes';

/** A route is `{ name, component, options?, isAllowed?(user) }`. */
export const ACTIVE_USER_ROUTES = [
  { name: 'Tabs', component: MainTabs },
  ...ACCOUNT_ROUTES,
  ...AMENITY_ROUTES,
  ...AUDIT_ROUTES,
  ...BUILDING_ROUTES,
  ...CONVERSATION_ROUTES,
  ...EVENT_ROUTES,
  ...KEY_CARD_ROUTES,
  ...LISTING_ROUTES,
  ...MODERATION_ROUTES,
  ...OFFBOARDING_ROUTES,
  ...PACKAGE_ROUTES,
  ...PAYMENT_ROUTES,
  ...POLL_ROUTES,
  ...POST_ROUTES,
  ...REQUEST_ROUTES,
  ...UPDATE_ROUTES,
  ...USER_ROUTES,
  ...VENDOR_ROUTES,
  ...VISITOR_ROUTES,
];
