import { useNavigation } from '@react-navigation/native';

/** Returns `closeScreen()`, for the end of a write. It does nothing if the user has left the screen meanwhile. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    // `goBack` pops whichever screen is on top.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
