import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useBuilding } from '../../hooks/useAppContext';
import { colors } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { ROLE_LABELS } from '../people/peopleLabels';
import { CARD_STATE_PILLS, formatStateStartDate } from './keyCardLabels';
import { useKeyCardActions } from './useKeyCardActions';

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

/** A card in the manager's list. Pressing it offers the actions that its state allows. */
export function KeyCardRow({ card }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const { chooseOption } = useSheets();
  const { canRevoke, canReissue, revokeCard, reissueCard, isRevoking, isReissuing } = useKeyCardActions(card);
  const { holder } = card;
  const isBusy = isRevoking || isReissuing;

  async function chooseAction() {
    const options = [canRevoke && REVOKE_OPTION, canReissue && REISSUE_OPTION, ACCOUNT_OPTION].filter(
      Boolean,
    );
    const action = await chooseOption({ title: holder.name, options });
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
        `since ${formatStateStartDate(card, timeZone)}`,
      )}
      status={isBusy ? undefined : CARD_STATE_PILLS[card.state]}
      trailing={isBusy ? <ActivityIndicator aria-label="Saving" color={colors.brand} /> : undefined}
      disabled={isBusy}
      onPress={chooseAction}
    />
  );
}
