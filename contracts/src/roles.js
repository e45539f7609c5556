export const USER_ROLES = ['resident', 'staff', 'manager'];
export const USER_STATUSES = ['pending', 'active', 'suspended'];

/** Managers can do everything that staff can. */
export function hasStaffAccess(user) {
  return user.role === 'staff' || user.role === 'manager';
}

export function isManager(user) {
  return user.role === 'manager';
}
