import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../styles/tokens';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a `count` of zero. */
export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="label" color={colors.inverseText} align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
