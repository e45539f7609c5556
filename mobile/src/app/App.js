import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { ErrorBoundary } from '@sentry/react-native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { selectIsOffline } from '../api/connectivitySlice';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { ToastHost } from '../components/toasts';
import { selectIsSessionLoading, useCurrentUser } from '../features/session/sessionSlice';
import { BuildingContext, OfflineContext, ServicesContext } from '../hooks/useAppContext';
import { SessionNavigator } from '../navigation/SessionNavigator';
import { CrashScreen } from './CrashScreen';
import { createAppServices } from './createAppServices';
import { startApp } from './startApp';

// The icon library would load its font only after the first screen has drawn without icons.
const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, MaterialDesignIcons };

preventAutoHideAsync();

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionLoading = useSelector(selectIsSessionLoading);
  const isOffline = useSelector(selectIsOffline);
  const user = useCurrentUser();
  const isReady = (areFontsLoaded || Boolean(fontError)) && !isSessionLoading;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ErrorBoundary fallback={CrashScreen}>
      <BuildingContext value={user?.building}>
        <OfflineContext value={isOffline}>
          <StatusBar style="dark" />
          <SheetProvider>
            <SessionNavigator />
          </SheetProvider>
          <ToastHost />
        </OfflineContext>
      </BuildingContext>
    </ErrorBoundary>
  );
}

/** `deviceAdapters` has the shape of `src/device/deviceAdapters.js`. The entry point supplies it. */
export function App({ apiUrl, deviceAdapters }) {
  const [services] = useState(() => createAppServices({ apiUrl, deviceAdapters }));
  useEffect(() => startApp(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={services.store}>
              <AppContent />
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
