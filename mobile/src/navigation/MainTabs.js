import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useUnreadMessageCount } from '../features/conversations/useUnreadMessageCount';
import { HomeTabScreen } from '../screens/home/HomeTabScreen';
import { MarketplaceScreen } from '../screens/listings/MarketplaceScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MainTabBar } from './MainTabBar';
import { CommunityTabs, ServicesTabs } from './SectionTabs';

const BottomTabs = createBottomTabNavigator();

/** For a tab with a search field, whose results must stay above the keyboard. */
function renderKeyboardLayout({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.keyboardLayout}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function MainTabs() {
  const unreadCount = useUnreadMessageCount();
  return (
    <BottomTabs.Navigator
      tabBar={(props) => <MainTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <BottomTabs.Screen name="Home" component={HomeTabScreen} />
      <BottomTabs.Screen name="Community" component={CommunityTabs} options={{ tabBarBadge: unreadCount }} />
      <BottomTabs.Screen name="Services" component={ServicesTabs} />
      <BottomTabs.Screen name="Marketplace" component={MarketplaceScreen} layout={renderKeyboardLayout} />
      <BottomTabs.Screen name="More" component={MoreScreen} />
    </BottomTabs.Navigator>
  );
}

const styles = StyleSheet.create({
  keyboardLayout: { flex: 1 },
});
