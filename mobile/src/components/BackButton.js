import { useNavigation } from '@react-navigation/native';
import { colors } from '../styles/tokens';
import { IconButton } from './IconButton';

/** A white disc, so that it also shows on a band or a picture. */
export function BackButton({ style }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      iconSize={28}
      label="Back"
      fill={colors.surface}
      onPress={navigation.goBack}
      style={style}
    />
  );
}
