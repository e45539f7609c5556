import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { selectRejectedUser, useCurrentUser } from '../features/session/sessionSlice';
import { colors } from '../styles/tokens';
import { ACTIVE_USER_ROUTES } from './activeUserRoutes';
import { rootNavigation } from './rootNavigation';
import { PENDING_ROUTES, REJECTED_ROUTES, SIGNED_OUT_ROUTES } from './routes/authRoutes';

const ScreenStack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.primary,
  },
};

function listRoutes({ user, rejectedUser }) {
  if (rejectedUser) {
    return REJECTED_ROUTES;
  }
  if (!user) {
    return SIGNED_OUT_ROUTES;
  }
  if (user.status === 'pending') {
    return PENDING_ROUTES;
  }
  return ACTIVE_USER_ROUTES.filter((route) => route.isAllowed?.(user) ?? true);
}

/** Holds only the screens that the session's status and role may reach. */
export function SessionNavigator() {
  const user = useCurrentUser();
  const rejectedUser = useSelector(selectRejectedUser);
  return (
    <NavigationContainer key={user?.status} ref={rootNavigation} theme={THEME}>
      <ScreenStack.Navigator screenOptions={{ headerShown: false }}>
        {listRoutes({ user, rejectedUser }).map(({ name, component, options }) => (
          <ScreenStack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </ScreenStack.Navigator>
    </NavigationContainer>
  );
}
