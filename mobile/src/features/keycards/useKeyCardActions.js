import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../session/sessionSlice';
import { useReissueKeyCardMutation, useRevokeKeyCardMutation } from './keyCardApi';

function useRevocation(card) {
  const [revokeKeyCard] = useRevokeKeyCardMutation();
  return useAction(() => revokeKeyCard(card.id).unwrap(), {
    successMessage: 'Card revoked',
    confirmation: {
      title: 'Revoke this card?',
      message: `${card.holder.name} will not be able to open doors until you issue a new card.`,
      confirmLabel: 'Yes, revoke it',
      cancelLabel: 'Keep card',
      isDestructive: true,
    },
  });
}

function useReissue(card) {
  const [reissueKeyCard] = useReissueKeyCardMutation();
  const subject = useCurrentUser().id === card.userId ? 'You' : card.holder.name;
  return useAction(() => reissueKeyCard(card.userId).unwrap(), {
    successMessage: 'New card issued',
    confirmation: {
      title: 'Issue a new card?',
      message: `${subject} will be signed out on every phone, and will get the new card after signing in again.`,
      confirmLabel: 'Issue card',
    },
  });
}

/** A manager's actions on `card`. Each asks for confirmation. */
export function useKeyCardActions(card) {
  const [revokeCard, isRevoking] = useRevocation(card);
  const [reissueCard, isReissuing] = useReissue(card);
  return {
    canRevoke: card.state !== 'revoked',
    canReissue: card.holderStatus === 'active',
    revokeCard,
    reissueCard,
    isRevoking,
    isReissuing,
  };
}
