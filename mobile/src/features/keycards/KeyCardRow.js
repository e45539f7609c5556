import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { colors } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatInZone } from '../../utils/timeFormat';
import { ROLE_LABELS } from '../people/peopleLabels';
import { useCurrentUser } from '../session/sessionSlice';
import { useReissueKeyCardMutation, useRevokeKeyCardMutation } from './keyCardApi';
import { CARD_STATE_PILLS } from './keyCardLabels';

const REVOKE_OPTION = {
  value: 'revoke',
  label: 'Revoke card',
  description: 'It stops opening doors',
  icon: 'key-remove',
  tone: 'danger',
};
const REISSUE_OPTION = {
  value: 'reissue',
  label: 'Issue a new card',
  description: 'For a lost phone or a disabled card',
  icon: 'key-plus',
};
const ACCOUNT_OPTION = {
  value: 'account',
  label: 'View account',
  description: 'Role, unit and status',
  icon: 'account-outline',
  tone: 'neutral',
};

function listCardOptions(card) {
  return [
    card.state !== 'revoked' && REVOKE_OPTION,
    card.holderStatus === 'active' && REISSUE_OPTION,
    ACCOUNT_OPTION,
  ].filter(Boolean);
}

function getStateStartTime({ state, issuedAt, expiresAt, revokedAt }) {
  return { active: issuedAt, expired: expiresAt, revoked: revokedAt }[state];
}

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

/** A card in the manager's list. Pressing it offers the actions that its state allows. */
export function KeyCardRow({ card }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const { chooseOption } = useSheets();
  const [revokeCard, isRevoking] = useRevocation(card);
  const [reissueCard, isReissuing] = useReissue(card);
  const { holder } = card;
  const isBusy = isRevoking || isReissuing;

  async function chooseAction() {
    const action = await chooseOption({ title: holder.name, options: listCardOptions(card) });
    if (action === 'revoke') {
      await revokeCard();
    } else if (action === 'reissue') {
      await reissueCard();
    } else if (action === 'account') {
      navigation.navigate('Person', { id: card.userId });
    }
  }

  return (
    <ItemRow
      leading={<PersonAvatar person={holder} />}
      title={holder.name}
      subtitle={joinDetails(
        holder.unitLabel ?? ROLE_LABELS[holder.role],
        `since ${formatInZone(getStateStartTime(card), timeZone, 'MMM d, yyyy')}`,
      )}
      status={isBusy ? undefined : CARD_STATE_PILLS[card.state]}
      trailing={isBusy ? <ActivityIndicator aria-label="Saving" color={colors.brand} /> : undefined}
      disabled={isBusy}
      onPress={chooseAction}
    />
  );
}
