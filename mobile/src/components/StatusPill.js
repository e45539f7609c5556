import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function StatusPill({ label, tone = 'neutral', icon, style }) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="label" color={text} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
