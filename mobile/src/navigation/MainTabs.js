import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadMessageCount } from '../features/conversations/useUnreadMessageCount';
import { HomeTabScreen } from '../screens/home/HomeTabScreen';
import { MarketplaceScreen } from '../screens/listings/MarketplaceScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MainTabBar } from './MainTabBar';
import { CommunityTabs, ServicesTabs } from './SectionTabs';

const BottomTabs = createBottomTabNavigator();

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
      <BottomTabs.Screen name="Marketplace" component={MarketplaceScreen} />
      <BottomTabs.Screen name="More" component={MoreScreen} />
    </BottomTabs.Navigator>
  );
}
