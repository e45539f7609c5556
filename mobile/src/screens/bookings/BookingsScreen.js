import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TextButton } from '../../components/TextButton';
import { DeckChairArtwork } from '../../features/amenities/DeckChairArtwork';
import { bookingApi } from '../../features/bookings/bookingApi';
import { BookingRow } from '../../features/bookings/BookingRow';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatDayLabel } from '../../utils/timeFormat';

const EMPTY_TEXTS_BY_FILTER = {
  upcoming: { title: 'Nothing booked yet', hint: 'Pick a space and a time that suits you.' },
  past: { title: 'No past bookings', hint: 'Bookings move here once they end.' },
  cancelled: { title: 'No cancelled bookings', hint: 'Cancellations and their refunds show here.' },
};

function renderBooking(booking) {
  return <BookingRow booking={booking} />;
}

export function BookingsScreen({ navigation }) {
  const { timeZone } = useBuilding();
  const [filter, setFilter] = useState('upcoming');
  const list = useCachedList(bookingApi.endpoints.listBookings, { filter });
  const getSectionTitle = useCallback((booking) => formatDayLabel(booking.start, timeZone), [timeZone]);
  const filterOptions = [
    { value: 'upcoming', label: 'Upcoming', count: list.firstPage?.counts.upcoming },
    { value: 'past', label: 'Past' },
    { value: 'cancelled', label: 'Cancelled' },
  ];
  const bookAction = {
    label: 'Book an amenity',
    icon: 'plus',
    onPress: () => navigation.popTo('Tabs', { screen: 'Services', params: { screen: 'Amenities' } }),
  };

  return (
    <Screen
      title="My bookings"
      headerAction={<TextButton label="Charges" onPress={() => navigation.navigate('Charges')} />}
      headerContent={<FilterPills options={filterOptions} value={filter} onChange={setFilter} />}
      footer={list.items?.length > 0 && <Button {...bookAction} />}
    >
      <PagedList
        key={filter}
        list={list}
        renderItem={renderBooking}
        getSectionTitle={getSectionTitle}
        empty={{ ...EMPTY_TEXTS_BY_FILTER[filter], artwork: <DeckChairArtwork />, action: bookAction }}
      />
    </Screen>
  );
}
