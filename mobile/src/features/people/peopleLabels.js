export const ROLE_LABELS = { resident: 'Resident', staff: 'Staff', manager: 'Manager' };

/** `Unit 12B`, or null without a label. */
export function formatUnit(unitLabel) {
  return unitLabel ? `Unit ${unitLabel}` : null;
}
