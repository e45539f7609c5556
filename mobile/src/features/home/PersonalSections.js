import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { BookingRow } from '../bookings/BookingRow';
import { PackageRow } from '../packages/PackageRow';
import { RequestRow } from '../requests/RequestRow';
import { VisitorRow } from '../visitors/VisitorRow';
import { HomeSection } from './HomeSection';
import { LaterVisitorRow } from './LaterVisitorRow';
import { useHomeNavigation } from './useHomeNavigation';

const EMPTY_DAY_ROW = {
  icon: 'weather-sunny',
  tone: 'warning',
  title: 'Nothing planned today',
  subtitle: 'Your visitors and bookings show here',
};

const EMPTY_REQUESTS_ROW = {
  icon: 'check',
  tone: 'success',
  title: 'No open requests',
  subtitle: 'Something broken? Tell us',
};

function DayLinks() {
  const openRoute = useHomeNavigation();
  return (
    <View style={styles.links}>
      <TextButton label="All visitors" onPress={() => openRoute('Visitors')} style={styles.link} />
      <TextButton label="All bookings" onPress={() => openRoute('Bookings')} style={styles.link} />
    </View>
  );
}

/** The user's own visitors, bookings, packages and requests. */
export function PersonalSections({ personal, dayTitle }) {
  const openRoute = useHomeNavigation();
  const { todaysVisitors, laterVisitors, bookings, packages, requests } = personal;

  return (
    <>
      <HomeSection title={dayTitle} empty={EMPTY_DAY_ROW} footer={<DayLinks />}>
        {todaysVisitors.map((visitor) => (
          <VisitorRow key={visitor.id} visitor={visitor} />
        ))}
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </HomeSection>
      {packages.length > 0 && (
        <HomeSection title="Packages" listRouteName="Packages">
          {packages.map((parcel) => (
            <PackageRow key={parcel.id} parcel={parcel} />
          ))}
        </HomeSection>
      )}
      <HomeSection
        title="Open requests"
        listRouteName="Requests"
        empty={{ ...EMPTY_REQUESTS_ROW, onPress: () => openRoute('RequestForm') }}
      >
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </HomeSection>
      {laterVisitors.length > 0 && (
        <HomeSection title="Upcoming visitors" listRouteName="Visitors">
          {laterVisitors.map((visitor) => (
            <LaterVisitorRow key={visitor.id} visitor={visitor} />
          ))}
        </HomeSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row' },
  link: { flex: 1 },
});
