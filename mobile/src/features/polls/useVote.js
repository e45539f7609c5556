import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppContext';
import { useCastVoteMutation } from './pollApi';
import { cachePollResult } from './pollSync';

/** The server does not store who chose what, so `chosenOptionId` is known only on the phone that voted. */
export function useVote(pollId) {
  const dispatch = useDispatch();
  const { snapshotCache } = useServices();
  const snapshotKey = `pollChoice(${pollId})`;
  const [chosenOptionId, setChosenOptionId] = useState(() => snapshotCache.readSnapshot(snapshotKey));
  const [castVote] = useCastVoteMutation();

  const [submitVote, isVoting] = useAction(
    async (optionId) => {
      const poll = await castVote({ pollId, optionId }).unwrap();
      snapshotCache.writeSnapshot(snapshotKey, optionId);
      setChosenOptionId(optionId);
      await dispatch(cachePollResult(pollId, poll));
    },
    { successMessage: 'Your vote is in' },
  );

  return { chosenOptionId, submitVote, isVoting };
}
