import { hasStaffAccess } from '@fanlight/contracts/roles';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { BrandBand } from '../../components/layout/BrandBand';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit, ROLE_LABELS } from '../people/peopleLabels';
import { useHomeNavigation } from './useHomeNavigation';

/** How far the first card reaches into the band. */
export const BAND_OVERLAP = 40;

export function GreetingBand({ user, unreadCount = 0 }) {
  const openRoute = useHomeNavigation();
  const insets = useSafeAreaInsets();
  const [firstName] = user.name.split(/\s+/);
  const roleOrUnit = hasStaffAccess(user) ? ROLE_LABELS[user.role] : formatUnit(user.unitLabel);

  return (
    <BrandBand style={[styles.band, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.text}>
        <AppText variant="captionStrong" color={colors.inverseText} numberOfLines={2}>
          {joinDetails(user.building.name, roleOrUnit)}
        </AppText>
        <AppText
          role="heading"
          variant="display"
          color={colors.inverseText}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          Hello, {firstName}
        </AppText>
      </View>
      <IconButton
        icon={unreadCount > 0 ? 'bell-badge-outline' : 'bell-outline'}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications, none unread'}
        color={colors.primary}
        fill={colors.surface}
        onPress={() => openRoute('Inbox')}
      />
    </BrandBand>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: BAND_OVERLAP + 18,
  },
  text: { flex: 1 },
});
