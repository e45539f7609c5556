import { useNavigation } from '@react-navigation/native';

const SERVICES_SECTIONS = ['Requests', 'Amenities', 'Vendors'];

/** Returns `openRoute(routeName)`, which opens a stack screen or a section of the Services tab. */
export function useHomeNavigation() {
  const navigation = useNavigation();
  return function openRoute(routeName) {
    if (SERVICES_SECTIONS.includes(routeName)) {
      navigation.navigate('Services', { screen: routeName });
    } else {
      navigation.navigate(routeName);
    }
  };
}
