import { isManager } from '@fanlight/contracts/roles';
import { Caption } from '../../components/AppText';
import { SwitchRow } from '../../components/forms/SwitchField';
import { ItemRow } from '../../components/ItemRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuSection } from '../../components/MenuSection';
import { RowGroup } from '../../components/RowGroup';
import { useMutedCategories } from '../../features/accounts/useMutedCategories';
import { AlertsDeniedNotice } from '../../features/notifications/AlertsDeniedNotice';
import { useCurrentUser } from '../../features/session/sessionSlice';

const CATEGORY_ROWS = [
  { category: 'updates', icon: 'bullhorn-outline', title: 'Updates', subtitle: 'News from management' },
  {
    category: 'visitors',
    icon: 'account-check-outline',
    title: 'Visitors',
    subtitle: 'When someone arrives',
  },
  {
    category: 'packages',
    icon: 'package-variant-closed',
    title: 'Packages',
    subtitle: 'When one is at the desk',
  },
  { category: 'requests', icon: 'wrench-outline', title: 'Requests', subtitle: 'Progress and comments' },
  {
    category: 'bookings',
    icon: 'calendar-check-outline',
    title: 'Bookings',
    subtitle: 'Cancellations and refunds',
  },
  { category: 'messages', icon: 'message-outline', title: 'Messages', subtitle: 'Direct and group chats' },
  {
    category: 'community',
    icon: 'account-group-outline',
    title: 'Community',
    subtitle: 'Comments, events and polls',
  },
];

const MANAGER_CATEGORY_ROWS = [
  {
    category: 'management',
    icon: 'shield-account-outline',
    title: 'Management',
    subtitle: 'Sign-ups and reports',
  },
  ...CATEGORY_ROWS,
];

export function NotificationSettingsScreen() {
  const categoryRows = isManager(useCurrentUser()) ? MANAGER_CATEGORY_ROWS : CATEGORY_ROWS;
  const [mutedCategories, toggleCategory] = useMutedCategories();

  return (
    <Screen title="Notification settings" offlineHint="Reconnect to change these">
      <ScrollContent>
        <AlertsDeniedNotice />
        <RowGroup>
          <ItemRow
            icon="alert-outline"
            tone="danger"
            title="Urgent updates"
            subtitle="Outages and safety"
            status={{ label: 'Always on' }}
          />
        </RowGroup>
        <MenuSection title="Alert me about">
          {categoryRows.map(({ category, ...rowProps }) => (
            <SwitchRow
              key={category}
              value={!mutedCategories.includes(category)}
              onChange={() => toggleCategory(category)}
              {...rowProps}
            />
          ))}
        </MenuSection>
        <Caption align="center">What you switch off still appears in Notifications.</Caption>
      </ScrollContent>
    </Screen>
  );
}
