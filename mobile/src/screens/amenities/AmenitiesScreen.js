import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { ItemRow } from '../../components/ItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { amenityApi } from '../../features/amenities/amenityApi';
import { AmenityCard } from '../../features/amenities/AmenityCard';
import { DeckChairArtwork } from '../../features/amenities/DeckChairArtwork';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedList } from '../../hooks/useCachedQuery';

function renderAmenity(amenity) {
  return <AmenityCard amenity={amenity} />;
}

function getSectionTitle(amenity) {
  return amenity.archived ? 'Hidden from residents' : null;
}

export function AmenitiesScreen({ navigation }) {
  const user = useCurrentUser();
  const list = useCachedList(amenityApi.endpoints.listAmenities, { includeArchived: isManager(user) });
  const addAction = isManager(user) && {
    label: 'Add amenity',
    onPress: () => navigation.navigate('AmenityForm'),
  };

  return (
    <PagedList
      list={list}
      layout="cards"
      renderItem={renderAmenity}
      getSectionTitle={getSectionTitle}
      floatingAction={addAction}
      header={
        <RowGroup>
          {hasStaffAccess(user) && (
            <ItemRow
              icon="calendar-today-outline"
              tone="info"
              title="Bookings by day"
              subtitle="Who has booked what"
              onPress={() => navigation.navigate('DayBookings')}
            />
          )}
          <ItemRow
            icon="calendar-check-outline"
            title="My bookings"
            subtitle="Upcoming, past and charges"
            onPress={() => navigation.navigate('Bookings')}
          />
        </RowGroup>
      }
      empty={{
        artwork: <DeckChairArtwork />,
        title: 'No amenities yet',
        hint: isManager(user)
          ? 'Add a space that residents can book.'
          : 'Spaces you can book will appear here.',
        action: addAction,
      }}
    />
  );
}
