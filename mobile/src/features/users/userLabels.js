import { ROLE_LABELS } from '../people/peopleLabels';

export const ROLE_OPTIONS = [
  {
    value: 'resident',
    label: ROLE_LABELS.resident,
    icon: 'home-outline',
    description: 'Opens doors, invites visitors and uses the building’s services.',
  },
  {
    value: 'staff',
    label: ROLE_LABELS.staff,
    icon: 'badge-account-outline',
    description: 'Runs the desk, works requests and sees residents’ contact details.',
  },
  {
    value: 'manager',
    label: ROLE_LABELS.manager,
    icon: 'shield-account-outline',
    description: 'Does all that staff do, and controls accounts, cards and settings.',
  },
];

const PILLS_BY_STATUS = {
  pending: { label: 'Waiting', tone: 'warning' },
  suspended: { label: 'Suspended', tone: 'danger' },
};
const INVITED_PILL = { label: 'Invited', tone: 'info' };

export function getRoleOption(role) {
  return ROLE_OPTIONS.find((option) => option.value === role);
}

/** Returns StatusPill props, or undefined for an account in normal use. */
export function getAccountPill(user) {
  if (user.status === 'active' && !user.hasPassword) {
    return INVITED_PILL;
  }
  return PILLS_BY_STATUS[user.status];
}

/** Returns StatusPill props, or undefined while no account waits for approval. */
export function getPendingCountPill(counts) {
  return counts?.pending > 0 ? { label: `${counts.pending} waiting`, tone: 'warning' } : undefined;
}
