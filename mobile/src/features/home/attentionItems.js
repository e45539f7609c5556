import { differenceInDays, differenceInHours } from 'date-fns';
import { formatCount } from '../../utils/textFormat';

function formatOldestWait(oldestCreatedAt, now) {
  const dayCount = differenceInDays(now, oldestCreatedAt);
  if (dayCount > 0) {
    return `Oldest has waited ${formatCount(dayCount, 'day')}`;
  }
  const hourCount = differenceInHours(now, oldestCreatedAt);
  return hourCount > 0 ? `Oldest has waited ${formatCount(hourCount, 'hour')}` : 'Signed up in the last hour';
}

function describeApprovals({ count, oldestCreatedAt }, now) {
  return {
    count,
    routeName: 'Approvals',
    icon: 'account-clock-outline',
    tone: 'warning',
    title: `${formatCount(count, 'resident')} to approve`,
    subtitle: oldestCreatedAt && formatOldestWait(oldestCreatedAt, now),
  };
}

function describeUrgentRequests({ urgentCount, unassignedUrgentCount }) {
  return {
    count: urgentCount,
    routeName: 'Requests',
    icon: 'wrench-outline',
    tone: 'danger',
    title: formatCount(urgentCount, 'urgent request'),
    subtitle:
      unassignedUrgentCount > 0
        ? formatCount(unassignedUrgentCount, 'is unassigned', 'are unassigned')
        : 'Someone is on it',
  };
}

function describeReports({ count, hiddenCount }) {
  return {
    count,
    routeName: 'Reports',
    icon: 'flag-outline',
    tone: 'info',
    title: formatCount(count, 'reported item'),
    subtitle: hiddenCount > 0 ? `${hiddenCount} hidden until you review` : 'Still visible to residents',
  };
}

function describeExpectedVisitors({ expected, checkedIn }) {
  return {
    count: expected,
    routeName: 'VisitorDesk',
    icon: 'account-clock-outline',
    tone: 'info',
    title: `${formatCount(expected, 'visitor')} to check in`,
    subtitle: checkedIn > 0 ? `${checkedIn} checked in so far` : 'No one has arrived yet',
  };
}

function describeWaitingPackages(count) {
  return {
    count,
    routeName: 'Packages',
    icon: 'package-variant-closed',
    tone: 'warning',
    title: `${formatCount(count, 'package')} to hand over`,
    subtitle: 'Waiting to be collected',
  };
}

/** The rows of "Needs you": a manager's decisions, or the desk's work for other staff. */
export function listAttentionItems({ desk, management }, now = new Date()) {
  const urgentRequests = describeUrgentRequests(desk.requests);
  const items = management
    ? [describeApprovals(management.approvals, now), urgentRequests, describeReports(management.reports)]
    : [urgentRequests, describeExpectedVisitors(desk.visitors), describeWaitingPackages(desk.packageCount)];
  return items.filter((item) => item.count > 0);
}
