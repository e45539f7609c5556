// `describe(name, detail)` continues a sentence that starts with the actor. `name` is the person acted on.
const DESCRIPTIONS_BY_ACTION = {
  'account.approved': { tone: 'success', describe: (name) => `approved ${name}` },
  'account.rejected': { tone: 'danger', describe: () => 'rejected a sign-up' },
  'account.suspended': { tone: 'danger', describe: (name) => `suspended ${name}` },
  'account.reinstated': { tone: 'success', describe: (name) => `reinstated ${name}` },
  'account.role_changed': { tone: 'info', describe: (name) => `changed ${name}’s role` },
  'account.transferred': { tone: 'info', describe: (name) => `changed ${name}’s unit` },
  'account.moved_out': { tone: 'warning', describe: (name) => `moved ${name} out` },
  'account.deleted': { tone: 'neutral', describe: () => 'deleted their account' },
  'account.invited': { tone: 'success', describe: (name) => `invited ${name}` },
  'account.code_issued': { tone: 'info', describe: (name) => `gave ${name} a one-time code` },
  'keycard.revoked': { tone: 'danger', describe: (name) => `revoked ${name}’s key card` },
  'keycard.reissued': { tone: 'success', describe: (name) => `issued ${name} a new key card` },
  'reader.enrolled': { tone: 'info', describe: () => 'added a door reader' },
  'reader.revoked': { tone: 'danger', describe: () => 'removed a door reader' },
  'visitor.checked_in': { tone: 'primary', describe: (name) => `checked in ${describeVisitor(name)}` },
  'visitor.check_in_undone': {
    tone: 'warning',
    describe: (name) => `undid the check-in of ${describeVisitor(name)}`,
  },
  'moderation.hidden': { tone: 'warning', describe: (name, itemType) => `hid ${name}’s ${itemType}` },
  'moderation.restored': { tone: 'success', describe: (name, itemType) => `restored ${name}’s ${itemType}` },
  'moderation.removed': { tone: 'danger', describe: (name, itemType) => `removed ${name}’s ${itemType}` },
  'booking.cancelled': { tone: 'warning', describe: (name) => `cancelled ${name}’s booking` },
  'booking.refunded': { tone: 'info', describe: (name) => `refunded ${name}’s booking` },
};

export const AUDIT_CATEGORIES = {
  account: { label: 'Accounts', icon: 'account-outline' },
  keycard: { label: 'Key cards', icon: 'key-outline' },
  reader: { label: 'Readers', icon: 'access-point' },
  visitor: { label: 'Check-ins', icon: 'account-check-outline' },
  moderation: { label: 'Moderation', icon: 'flag-outline' },
  booking: { label: 'Bookings', icon: 'calendar-blank-outline' },
};

function describeVisitor(hostName) {
  return hostName ? `a visitor for ${hostName}` : 'a walk-in';
}

function buildSentence({ action, actorId, actorName, subjectUserId, subjectName, detail }) {
  if (action === 'booking.refunded' && actorId === subjectUserId) {
    return `${subjectName} was refunded after cancelling`;
  }
  // An action taken on the server's command line has no actor.
  return `${actorName ?? 'The server administrator'} ${DESCRIPTIONS_BY_ACTION[action].describe(subjectName, detail)}`;
}

/** Returns `{ icon, tone, sentence, detail }`. `detail` is null when the sentence already holds it. */
export function describeAuditEntry(entry) {
  const [category] = entry.action.split('.');
  return {
    icon: AUDIT_CATEGORIES[category].icon,
    tone: DESCRIPTIONS_BY_ACTION[entry.action].tone,
    sentence: buildSentence(entry),
    detail: category === 'moderation' ? null : entry.detail,
  };
}
