export const USER_ROLES = ['resident', 'staff', 'manager'];
export const USER_STATUSES = ['pending', 'active', 'suspended'];

/** Managers can do everything that staff can. */
export const STAFF_ROLES = ['staff', 'manager'];

export function hasStaffAccess(user) {
  return STAFF_ROLES.includes(user.role);
}

export function isManager(user) {
  return user.role === 'manager';
}
