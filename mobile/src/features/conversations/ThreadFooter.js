import { MAX_MESSAGE_LENGTH, MESSAGES_BY_CLOSED_REASON } from '@fanlight/contracts/conversations';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Composer } from '../../components/Composer';
import { Notice } from '../../components/Notice';
import { useUnblockPerson } from '../blocks/useBlockPerson';
import { enqueueOutboxItem } from '../outbox/outboxThunks';
import { getFirstName } from './conversationLabels';
import { useOpenDirectConversation } from './useOpenDirectConversation';

const LISTING_CLOSED_REASONS = ['listing_sold', 'listing_removed'];

function ClosedThreadNotice({ closedReason, peer }) {
  const [unblockPerson, isUnblocking] = useUnblockPerson(peer);
  const [openConversation, isOpening] = useOpenDirectConversation(peer);
  const firstName = getFirstName(peer.name);

  return (
    <>
      <Notice tone="neutral" icon="lock-outline" message={MESSAGES_BY_CLOSED_REASON[closedReason]} />
      {closedReason === 'blocked' && (
        <Button
          label={`Unblock ${firstName}`}
          variant="tinted"
          isBusy={isUnblocking}
          onPress={unblockPerson}
        />
      )}
      {LISTING_CLOSED_REASONS.includes(closedReason) && (
        <Button
          label={`Message ${firstName} directly`}
          icon="message-outline"
          isBusy={isOpening}
          onPress={openConversation}
        />
      )}
    </>
  );
}

/** The composer, or the reason why the conversation takes no messages and what to do instead. */
export function ThreadFooter({ conversation }) {
  const dispatch = useDispatch();

  function enqueueMessage(text) {
    return dispatch(
      enqueueOutboxItem({ type: 'message', payload: { conversationId: conversation.id, text } }),
    );
  }

  if (conversation.closedReason) {
    return <ClosedThreadNotice closedReason={conversation.closedReason} peer={conversation.peer} />;
  }
  return <Composer placeholder="Message" maxLength={MAX_MESSAGE_LENGTH} onSend={enqueueMessage} />;
}
