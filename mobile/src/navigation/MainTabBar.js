import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { PressArea } from '../components/PressArea';
import { colors, spacing } from '../styles/tokens';

// Each icon also has an `-outline` form, which an unselected tab shows.
const ICONS_BY_ROUTE_NAME = {
  Home: 'home',
  Community: 'account-group',
  Services: 'room-service',
  Marketplace: 'storefront',
  More: 'dots-horizontal-circle',
};

function MainTabItem({ name, isSelected, unreadCount, onPress }) {
  const color = isSelected ? colors.primary : colors.secondaryText;
  const icon = ICONS_BY_ROUTE_NAME[name];
  return (
    <PressArea
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount ? `${name}, ${unreadCount} unread` : name}
      onPress={onPress}
      style={styles.item}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {name}
      </AppText>
      <CountBadge count={unreadCount} style={styles.badge} />
    </PressArea>
  );
}

export function MainTabBar({ state, descriptors, navigation, insets }) {
  function handleTabPress(route, index) {
    if (index === state.index) {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: route.key });
    } else {
      navigation.navigate(route.name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <MainTabItem
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          unreadCount={descriptors[route.key].options.tabBarBadge}
          onPress={() => handleTabPress(route, index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An item is at least as wide as its label, so "Marketplace" fits a 320-point screen.
  item: { flexGrow: 1, minWidth: 56, alignItems: 'center', paddingVertical: 6 },
  label: { minWidth: 56, fontSize: 11, textAlign: 'center' },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: spacing.sm },
});
