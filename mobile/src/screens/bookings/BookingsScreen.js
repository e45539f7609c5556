import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TextButton } from '../../components/TextButton';
import { DeckChairArtwork } from '../../features/amenities/DeckChairArtwork';
import { bookingApi } from '../../features/bookings/bookingApi';
import { BookingTile } from '../../features/bookings/BookingTile';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';

const EMPTY_TEXTS_BY_FILTER = {
  upcoming: { title: 'Nothing booked yet', hint: 'Pick a space and a time that suits you.' },
  past: { title: 'No past bookings', hint: 'Bookings move here once they end.' },
  cancelled: { title: 'No cancelled bookings', hint: 'Cancellations and their refunds show here.' },
};

export function BookingsScreen({ navigation }) {
  const [filter, setFilter] = useState('upcoming');
  const list = useCachedList(bookingApi.endpoints.listBookings, { filter });
  const counts = useLastDefinedValue(list.firstPage?.counts);
  const renderBooking = useCallback(
    (booking) => (
      <BookingTile booking={booking} onPress={() => navigation.navigate('Booking', { id: booking.id })} />
    ),
    [navigation],
  );
  const filterOptions = [
    { value: 'upcoming', label: 'Upcoming', count: counts?.upcoming },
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
        layout="cards"
        renderItem={renderBooking}
        empty={{ ...EMPTY_TEXTS_BY_FILTER[filter], artwork: <DeckChairArtwork />, action: bookAction }}
      />
    </Screen>
  );
}
