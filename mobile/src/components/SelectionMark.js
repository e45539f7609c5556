import { colors } from '../styles/tokens';
import { Icon } from './Icon';

/** Decorative. The row around it is the checkbox. */
export function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isSelected ? colors.primary : colors.icon}
    />
  );
}
