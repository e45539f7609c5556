import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { FilterPills } from '../components/FilterPills';
import { OfflineBanner } from '../components/layout/OfflineBanner';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useUnreadMessageCount } from '../features/conversations/useUnreadMessageCount';
import { AmenitiesScreen } from '../screens/amenities/AmenitiesScreen';
import { ConversationsScreen } from '../screens/conversations/ConversationsScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { PollsScreen } from '../screens/polls/PollsScreen';
import { FeedScreen } from '../screens/posts/FeedScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { VendorsScreen } from '../screens/vendors/VendorsScreen';

const TopTabs = createMaterialTopTabNavigator();

/** A tab whose sections swipe sideways under a row of pills. A section is `{ value, label, count?, component }`. */
function SectionTabs({ title, sections }) {
  function renderHeader({ state, navigation }) {
    return (
      <>
        <ScreenHeader isTabRoot title={title}>
          <FilterPills
            options={sections}
            value={state.routeNames[state.index]}
            onChange={navigation.navigate}
          />
        </ScreenHeader>
        <OfflineBanner />
      </>
    );
  }

  return (
    <TopTabs.Navigator tabBar={renderHeader} screenOptions={{ lazy: true }}>
      {sections.map(({ value, component }) => (
        <TopTabs.Screen key={value} name={value} component={component} />
      ))}
    </TopTabs.Navigator>
  );
}

export function CommunityTabs() {
  const sections = [
    { value: 'Feed', label: 'Feed', component: FeedScreen },
    { value: 'Messages', label: 'Messages', count: useUnreadMessageCount(), component: ConversationsScreen },
    { value: 'Events', label: 'Events', component: EventsScreen },
    { value: 'Polls', label: 'Polls', component: PollsScreen },
  ];
  return <SectionTabs title="Community" sections={sections} />;
}

export function ServicesTabs() {
  const sections = [
    { value: 'Requests', label: 'Requests', component: RequestsScreen },
    { value: 'Amenities', label: 'Amenities', component: AmenitiesScreen },
    { value: 'Vendors', label: 'Vendors & deals', component: VendorsScreen },
  ];
  return <SectionTabs title="Services" sections={sections} />;
}
