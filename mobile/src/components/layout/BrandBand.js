import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { colors, spacing } from '../../styles/tokens';

// The brand orange starts past the text, because white text needs the darker orange for contrast.
const GRADIENT_COLORS = [colors.primary, colors.primary, colors.brand];
const GRADIENT_LOCATIONS = [0, 0.45, 1];

/** The orange band with its skyline. */
export function BrandBand({ style, children }) {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      locations={GRADIENT_LOCATIONS}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[styles.band, style]}
    >
      <Svg aria-hidden width={172} height={122} style={styles.skyline}>
        <G fill={colors.surface} opacity={0.16}>
          <Rect x={0} y={52} width={50} height={80} rx={4} />
          <Rect x={56} y={0} width={58} height={130} rx={4} />
          <Rect x={120} y={66} width={50} height={70} rx={4} />
        </G>
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: { overflow: 'hidden', backgroundColor: colors.primary },
  skyline: { position: 'absolute', right: spacing.xxl, bottom: 0 },
});
