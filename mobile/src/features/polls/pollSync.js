import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { findListItem, patchQueryData } from '../../api/cachePatches';

/** A thunk that puts a poll's counts in the cache. Events can arrive out of order, so a lower total is ignored. */
export function cachePollResult(pollId, { options, totalVotes, closesAt, isClosed }) {
  return patchQueryData('listPolls', undefined, (data) => {
    const poll = findListItem(data, pollId);
    if (poll && totalVotes >= (poll.totalVotes ?? 0)) {
      // The counts of an open poll reach voters only, so they also report a vote made on another device.
      Object.assign(poll, { options, totalVotes, closesAt, isClosed, hasVoted: poll.hasVoted || !isClosed });
    }
  });
}

export function startPollSync({ store, socketClient }) {
  return socketClient.subscribe(SOCKET_EVENTS.pollVotes, (event) =>
    store.dispatch(cachePollResult(event.pollId, event)),
  );
}
