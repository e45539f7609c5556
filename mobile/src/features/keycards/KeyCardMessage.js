import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { colors, spacing } from '../../styles/tokens';

/** Fills the body of a `KeyCardFace` that shows no code. */
export function KeyCardMessage({ icon, tone, title, hint }) {
  return (
    <View aria-live="polite" style={styles.message}>
      <IconCircle icon={icon} tone={tone} size={104} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} align="center">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  title: { marginTop: spacing.md },
});
