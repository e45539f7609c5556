import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../styles/tokens';
import { Icon } from './Icon';

const ICON_SCALE = 0.52;

export function IconCircle({ icon, tone = 'primary', size = sizes.iconCircle }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={Math.round(size * ICON_SCALE)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
