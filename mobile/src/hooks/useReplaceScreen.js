import { useNavigation } from '@react-navigation/native';

/**
 * Returns `replaceScreen(routeName, params)`, for the end of a request. It returns to `routeName` if that is
 * in the stack, and otherwise replaces this screen. It does nothing if the user has left the screen meanwhile.
 */
export function useReplaceScreen() {
  const navigation = useNavigation();
  return function replaceScreen(routeName, params) {
    // `popTo` replaces whichever screen is on top, which could be the tabs.
    if (navigation.isFocused()) {
      navigation.popTo(routeName, params);
    }
  };
}
