import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { PressArea } from '../../components/PressArea';
import { spacing } from '../../styles/tokens';
import { useHomeNavigation } from './useHomeNavigation';

const VISITOR_DESK = { label: 'Visitor desk', icon: 'account-check-outline', routeName: 'VisitorDesk' };
const PACKAGES = { label: 'Packages', icon: 'package-variant-closed', routeName: 'Packages' };

const SHORTCUTS_BY_ROLE = {
  resident: [
    { label: 'Add visitor', icon: 'account-plus-outline', routeName: 'VisitorForm' },
    { label: 'Book', icon: 'calendar-check-outline', routeName: 'Amenities' },
    { label: 'Request', icon: 'wrench-outline', routeName: 'RequestForm' },
    { label: 'Deals', icon: 'tag-outline', routeName: 'Vendors' },
  ],
  staff: [
    VISITOR_DESK,
    PACKAGES,
    { label: 'Residents', icon: 'account-search-outline', routeName: 'ResidentLookup' },
    { label: 'Scan card', icon: 'qrcode-scan', routeName: 'ScanKeyCard' },
  ],
  manager: [
    { label: 'Post update', icon: 'bullhorn-outline', routeName: 'UpdateForm' },
    VISITOR_DESK,
    PACKAGES,
    { label: 'Console', icon: 'view-dashboard-outline', routeName: 'Console' },
  ],
};

export function ShortcutPanel({ user }) {
  const openRoute = useHomeNavigation();
  return (
    <Panel style={styles.panel}>
      {SHORTCUTS_BY_ROLE[user.role].map(({ label, icon, routeName }) => (
        <PressArea key={label} onPress={() => openRoute(routeName)} style={styles.shortcut}>
          <IconCircle icon={icon} size={46} />
          <AppText variant="label" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </PressArea>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: 0, paddingVertical: 0, paddingHorizontal: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: 14, paddingHorizontal: 2 },
});
