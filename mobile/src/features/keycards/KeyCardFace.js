import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { BrandBand } from '../../components/layout/BrandBand';
import { StatusPill } from '../../components/StatusPill';
import { colors, radii, spacing } from '../../styles/tokens';
import { useCurrentUser } from '../session/sessionSlice';
import { CARD_STATE_PILLS, describeHolder } from './keyCardLabels';

const MAX_CODE_SIZE = 286;
const MAX_CODE_HEIGHT_RATIO = 0.34;
// The countdown and the padding around the code.
const CODE_CAPTION_HEIGHT = 86;

/** The side of the QR code with its quiet zone. On a short phone it shrinks, so the code needs no scrolling. */
export function useCodeSize() {
  const { width, height } = useWindowDimensions();
  return Math.min(MAX_CODE_SIZE, width - 2 * spacing.xxl, height * MAX_CODE_HEIGHT_RATIO);
}

/** The user's card. Its body has one height in every state, so nothing moves when the code appears. */
export function KeyCardFace({ state, children }) {
  const user = useCurrentUser();
  const minHeight = useCodeSize() + CODE_CAPTION_HEIGHT;
  const pill = CARD_STATE_PILLS[state];

  return (
    <View style={styles.card}>
      <BrandBand style={styles.band}>
        <View style={styles.building}>
          <Logo width={28} color={colors.inverseText} />
          <AppText
            variant="bodyStrong"
            color={colors.inverseText}
            numberOfLines={1}
            style={styles.buildingName}
          >
            {user.building.name}
          </AppText>
          {pill && <StatusPill {...pill} />}
        </View>
        <AppText variant="display" color={colors.inverseText} numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {user.name}
        </AppText>
        <AppText color={colors.inverseText} maxFontSizeMultiplier={1.4}>
          {describeHolder(user)}
        </AppText>
      </BrandBand>
      <View style={[styles.body, { minHeight }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet, overflow: 'hidden' },
  band: { padding: 20 },
  building: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xl,
  },
  buildingName: { flex: 1 },
  body: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
