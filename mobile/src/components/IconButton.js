import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { PressArea } from './PressArea';

export function IconButton({
  icon,
  label,
  color,
  iconSize = 24,
  fill = colors.transparent,
  style,
  ...pressProps
}) {
  return (
    <PressArea aria-label={label} style={[styles.button, { backgroundColor: fill }, style]} {...pressProps}>
      <Icon name={icon} size={iconSize} color={color} />
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
