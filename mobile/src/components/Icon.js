import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from '../styles/tokens';

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = colors.text, style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
