import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';

const SPRING = { duration: 700, dampingRatio: 0.55 };

/** Spreads from the top center of its parent. Reanimated skips the spring under reduced motion. */
export function Confetti() {
  const scale = useSharedValue(0.1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, SPRING));
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[styles.container, scaleStyle]}>
      <Svg width={260} height={52}>
        <G strokeWidth={4} strokeLinecap="round">
          <Path d="m76 14-9-3M196 36l8 5M22 34l-6 6" stroke={artworkColors.orange} />
          <Path d="m184 15 9-4M62 35l-7 6M240 30l7 5" stroke={artworkColors.amber} />
          <Path d="m38 14-8 2M218 13l8 3" stroke={artworkColors.green} />
        </G>
        <Circle cx={50} cy={23} r={3} fill={artworkColors.blue} />
        <Circle cx={208} cy={25} r={3} fill={artworkColors.blue} />
        <Circle cx={82} cy={31} r={2.5} fill={artworkColors.green} />
        <Circle cx={178} cy={31} r={2.5} fill={artworkColors.lightOrange} />
        <Circle cx={10} cy={17} r={3} fill={artworkColors.amber} />
        <Circle cx={250} cy={14} r={3} fill={artworkColors.orange} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
});
