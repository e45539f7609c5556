import { isManager } from '@fanlight/contracts/roles';
import { isAfter } from 'date-fns';
import { useEffect } from 'react';
import { PagedList } from '../../components/lists/PagedList';
import { BallotArtwork } from '../../features/polls/BallotArtwork';
import { pollApi } from '../../features/polls/pollApi';
import { PollCard } from '../../features/polls/PollCard';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const CLOSING_CHECK_INTERVAL_MS = 15_000;

function renderPoll(poll) {
  return <PollCard key={poll.id} poll={poll} />;
}

function getSectionTitle(poll) {
  return poll.isClosed ? 'Closed' : null;
}

/** No event marks the passing of `closesAt`, so the results are fetched once it has passed. */
function useRefetchAfterClosing({ items: polls, refetch }) {
  const now = useCurrentTime(CLOSING_CHECK_INTERVAL_MS);
  const hasOverduePoll = polls?.some((poll) => !poll.isClosed && isAfter(now, poll.closesAt));
  useEffect(() => {
    if (hasOverduePoll) {
      refetch();
    }
  }, [hasOverduePoll, now, refetch]);
}

export function PollsScreen({ navigation }) {
  const canCreate = isManager(useCurrentUser());
  const list = useCachedList(pollApi.endpoints.listPolls);
  const createAction = canCreate && { label: 'New poll', onPress: () => navigation.navigate('PollForm') };
  useRefetchAfterClosing(list);

  return (
    <PagedList
      list={list}
      layout="cards"
      renderItem={renderPoll}
      getSectionTitle={getSectionTitle}
      floatingAction={createAction}
      empty={{
        artwork: <BallotArtwork />,
        title: 'No polls yet',
        hint: canCreate ? 'Ask the building what it thinks.' : 'When management asks, you vote here.',
        action: createAction,
      }}
    />
  );
}
