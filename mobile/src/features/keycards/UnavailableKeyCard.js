import { CARD_REVOKED_MESSAGE, CREDENTIAL_LIFETIME_HOURS } from '@fanlight/contracts/keycards';
import { ActivityIndicator } from 'react-native';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CallDeskButton } from '../../components/CallDeskButton';
import { useBuilding } from '../../hooks/useAppContext';
import { colors } from '../../styles/tokens';
import { KeyCardFace } from './KeyCardFace';
import { KeyCardMessage } from './KeyCardMessage';

const MESSAGES_BY_STATE = {
  revoked: {
    icon: 'key-remove',
    tone: 'danger',
    title: CARD_REVOKED_MESSAGE,
    hint: 'This card no longer opens doors. A manager can issue you a new one.',
  },
  expired: {
    icon: 'clock-alert-outline',
    tone: 'warning',
    title: 'Your card has expired',
    hint: `It works offline for ${CREDENTIAL_LIFETIME_HOURS} hours. Go online for a moment to renew it.`,
  },
  missing: {
    icon: 'cloud-off-outline',
    tone: 'neutral',
    title: 'We could not get your card',
    hint: 'Go online once, and it will work without a connection after that.',
  },
};

/** A card that cannot open a door. `query` is the credential's query. */
export function UnavailableKeyCard({ state, query }) {
  const { deskPhone } = useBuilding();

  if (state === 'loading') {
    return (
      <KeyCardFace state={state}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} />
      </KeyCardFace>
    );
  }
  const canRetry = state !== 'revoked';
  return (
    <>
      <KeyCardFace state={state}>
        <KeyCardMessage {...MESSAGES_BY_STATE[state]} />
      </KeyCardFace>
      {canRetry && (
        <Button
          label="Try again"
          icon="refresh"
          variant="accent"
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      )}
      {deskPhone && <CallDeskButton deskPhone={deskPhone} variant={canRetry ? 'darkRaised' : 'accent'} />}
      {canRetry && query.error && (
        <Caption role="alert" color={colors.inverseSecondaryText} align="center">
          {query.error.message}
        </Caption>
      )}
    </>
  );
}
