import { getDayRange } from '@fanlight/contracts/buildingTime';
import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { countTodaysBookings, listTodaysBookings } from '../bookings/bookingListService.js';
import { getSetupChecklist } from '../building/buildingService.js';
import { getReportSummary } from '../moderation/moderationService.js';
import { countUnreadNotifications } from '../notifications/inboxService.js';
import { countWaitingPackages, listWaitingPackages } from '../packages/packageService.js';
import { getRequestQueueSummary, listOpenRequests } from '../requests/requestListService.js';
import { listLatestUpdates } from '../updates/updateService.js';
import { getApprovalSummary } from '../users/approvalService.js';
import { countDeskVisitors } from '../visitors/visitorDeskService.js';
import { listVisitors } from '../visitors/visitorService.js';

const SECTION_ROW_COUNT = 3;
const VISITOR_ROW_COUNT = 5;

async function getPersonalSummary(context, user) {
  const [{ items: visitors }, bookings, requests, packages] = await Promise.all([
    listVisitors(context, user, { period: 'upcoming', limit: VISITOR_ROW_COUNT }),
    listTodaysBookings(context, user),
    listOpenRequests(context, user, SECTION_ROW_COUNT),
    listWaitingPackages(context, user, SECTION_ROW_COUNT),
  ]);
  const today = getDayRange(context.clock.now(), user.timeZone);
  return {
    todaysVisitors: visitors.filter((visitor) => visitor.windowStart < today.end),
    laterVisitors: visitors.filter((visitor) => visitor.windowStart >= today.end),
    bookings,
    requests,
    packages,
  };
}

async function getDeskSummary(context, user) {
  const [visitors, bookingCount, requests, packageCount] = await Promise.all([
    countDeskVisitors(context, user),
    countTodaysBookings(context, user),
    getRequestQueueSummary(context),
    countWaitingPackages(context),
  ]);
  return { visitors, bookingCount, requests, packageCount };
}

async function getManagementSummary(context) {
  const [approvals, reports, setupChecklist] = await Promise.all([
    getApprovalSummary(context),
    getReportSummary(context),
    getSetupChecklist(context),
  ]);
  return { approvals, reports, setupChecklist };
}

/** Everything that Home shows. A part that does not apply to `user` is null, and costs no query. */
export async function getHome(context, user) {
  const livesInBuilding = user.role === 'resident' || user.unitId !== null;
  const [updates, unreadNotificationCount, personal, desk, management] = await Promise.all([
    listLatestUpdates(context, user, SECTION_ROW_COUNT),
    countUnreadNotifications(context, user),
    livesInBuilding ? getPersonalSummary(context, user) : null,
    hasStaffAccess(user) ? getDeskSummary(context, user) : null,
    isManager(user) ? getManagementSummary(context) : null,
  ]);
  return { updates, unreadNotificationCount, personal, desk, management };
}
