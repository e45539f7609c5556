import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { CARD_STATE_PILLS, formatStateStartDate } from './keyCardLabels';
import { useKeyCardActions } from './useKeyCardActions';

/** One person's card, with the actions that a manager can take on it. */
export function KeyCardPanel({ card }) {
  const { timeZone } = useBuilding();
  const { canRevoke, canReissue, revokeCard, reissueCard, isRevoking, isReissuing } = useKeyCardActions(card);
  const buttonProps = { isCompact: true, variant: 'darkRaised', style: styles.button };

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Logo width={34} color={colors.accent} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading" color={colors.inverseText}>
            Key card
          </AppText>
          <Caption color={colors.inverseSecondaryText}>Since {formatStateStartDate(card, timeZone)}</Caption>
        </View>
        <StatusPill {...CARD_STATE_PILLS[card.state]} />
      </View>
      {(canRevoke || canReissue) && (
        <View style={styles.buttons}>
          {canRevoke && (
            <Button label="Revoke card" isBusy={isRevoking} onPress={revokeCard} {...buttonProps} />
          )}
          {canReissue && (
            <Button label="Issue a new card" isBusy={isReissuing} onPress={reissueCard} {...buttonProps} />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.darkSurface },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
