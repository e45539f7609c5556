import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { Icon } from '../../components/Icon';
import { PressArea } from '../../components/PressArea';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { useKeyCard } from './useKeyCard';

// Below this width, measured in unscaled text points, the logo would squeeze the text.
const MIN_LOGO_WINDOW_WIDTH = 350;

const OPEN_APPEARANCE = { label: 'Open', icon: 'qrcode', color: colors.text, fill: colors.accent };
const WARNING_APPEARANCE = {
  label: 'View',
  icon: 'alert-circle-outline',
  color: colors.inverseText,
  fill: colors.darkRaisedSurface,
};

const APPEARANCES_BY_STATE = {
  loading: { ...OPEN_APPEARANCE, hint: 'Getting it ready…' },
  active: { ...OPEN_APPEARANCE, hint: 'Ready, even offline' },
  missing: { ...WARNING_APPEARANCE, hint: 'Go online to get it' },
  expired: { ...WARNING_APPEARANCE, hint: 'Go online to renew' },
  revoked: { ...WARNING_APPEARANCE, hint: 'Card disabled' },
};

/** Home's dark card. All of it is one button, because it is pressed at the door with full hands. */
export function KeyCardButton() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { hint, label, icon, color, fill } = APPEARANCES_BY_STATE[useKeyCard().state];

  return (
    <View style={styles.card}>
      <PressArea
        aria-label="Open key card"
        accessibilityHint={hint}
        onPress={() => navigation.navigate('KeyCard')}
        style={styles.content}
      >
        {width / fontScale >= MIN_LOGO_WINDOW_WIDTH && (
          <View style={styles.logo}>
            <Logo width={28} color={colors.accent} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="heading" color={colors.inverseText}>
            Key card
          </AppText>
          <Caption color={colors.inverseSecondaryText}>{hint}</Caption>
        </View>
        <View style={[styles.action, { backgroundColor: fill }]}>
          <Icon name={icon} color={color} />
          <AppText variant="control" color={color} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      </PressArea>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.darkSurface },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  logo: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.darkRaisedSurface,
  },
  text: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
});
