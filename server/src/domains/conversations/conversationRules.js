import { CONVERSATION_CLOSED_CODE, MESSAGES_BY_CLOSED_REASON } from '@fanlight/contracts/conversations';
import { ConflictError, ValidationError } from '../../errors.js';

export class ConversationClosedError extends ConflictError {
  constructor(closedReason) {
    super(CONVERSATION_CLOSED_CODE, MESSAGES_BY_CLOSED_REASON[closedReason]);
  }
}

/** `candidates` is the result of `listMemberCandidates` for `candidateIds`. */
export function assertCandidatesReachable(candidates, candidateIds) {
  if (candidates.length < candidateIds.length) {
    throw new ValidationError({ memberIds: 'Someone you chose is no longer available.' });
  }
  for (const { name, isBlocked, isBlocker } of candidates) {
    if (isBlocked) {
      throw new ConflictError('member_unavailable', `You blocked ${name}. Unblock them first.`);
    }
    if (isBlocker) {
      throw new ConflictError('member_unavailable', `${name} cannot be messaged.`);
    }
  }
}
