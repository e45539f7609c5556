import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StatusPill } from '../../components/StatusPill';
import { ActiveKeyCard } from '../../features/keycards/ActiveKeyCard';
import { useGetCredentialQuery } from '../../features/keycards/keyCardApi';
import { UnavailableKeyCard } from '../../features/keycards/UnavailableKeyCard';
import { useKeyCard } from '../../features/keycards/useKeyCard';
import { useIsOffline } from '../../hooks/useAppContext';
import { colors, sizes, spacing } from '../../styles/tokens';

export function KeyCardScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const { state, credential } = useKeyCard();
  // Refreshes in the background. The stored credential draws the code without waiting for it.
  const query = useGetCredentialQuery();

  return (
    <ScreenFrame backgroundColor={colors.darkSurface}>
      <LightStatusBar />
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton
          icon="close"
          label="Close key card"
          color={colors.inverseText}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="heading"
          color={colors.inverseText}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          Key card
        </AppText>
        {isOffline && <StatusPill label="Offline" icon="cloud-off-outline" />}
      </View>
      <ScrollContent contentStyle={styles.content}>
        {state === 'active' ? (
          <ActiveKeyCard credential={credential} />
        ) : (
          <UnavailableKeyCard state={state} query={query} />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
