import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { Panel } from '../../components/Panel';
import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../styles/tokens';
import { listAttentionItems } from './attentionItems';
import { HomeSection } from './HomeSection';
import { useHomeNavigation } from './useHomeNavigation';

const EMPTY_ROW = {
  icon: 'check',
  tone: 'success',
  title: 'All caught up',
  subtitle: 'Nothing is waiting on you',
};

function CountTile({ count, label, routeName }) {
  const openRoute = useHomeNavigation();
  return (
    <Panel aria-label={`${label}: ${count}`} onPress={() => openRoute(routeName)} style={styles.tile}>
      <AppText variant="display">{count}</AppText>
      <Caption>{label}</Caption>
    </Panel>
  );
}

/** The whole building's work and day. `management` is null for staff who are not managers. */
export function StaffSections({ desk, management }) {
  const openRoute = useHomeNavigation();
  return (
    <>
      <HomeSection title="Needs you" empty={EMPTY_ROW}>
        {listAttentionItems({ desk, management }).map(({ routeName, count, ...rowProps }) => (
          <ItemRow key={routeName} onPress={() => openRoute(routeName)} {...rowProps} />
        ))}
      </HomeSection>
      <SectionHeading title="Today" />
      <View style={styles.tiles}>
        <CountTile
          count={desk.visitors.expected + desk.visitors.checkedIn}
          label="Visitors"
          routeName="VisitorDesk"
        />
        <CountTile count={desk.bookingCount} label="Bookings" routeName="DayBookings" />
        <CountTile count={desk.requests.openCount} label="Requests" routeName="Requests" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%', gap: 0, padding: 14 },
});
