import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code outside a screen, such as the handler of a tapped notification. */
export const rootNavigation = createNavigationContainerRef();
