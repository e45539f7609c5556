import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { isManager } from '@fanlight/contracts/roles';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { SectionHeading } from '../../components/SectionHeading';
import { EmptyState } from '../../components/states/EmptyState';
import { amenityApi, useRestoreAmenityMutation } from '../../features/amenities/amenityApi';
import { AmenityHero } from '../../features/amenities/AmenityHero';
import { getBookableDates, isClosedOnDate, listClosuresOnDate } from '../../features/amenities/bookableDates';
import { ClosureNotice } from '../../features/amenities/ClosureNotice';
import { DayStrip } from '../../features/amenities/DayStrip';
import { DeckChairArtwork } from '../../features/amenities/DeckChairArtwork';
import { SlotGrid } from '../../features/amenities/SlotGrid';
import { useAmenityMenu } from '../../features/amenities/useAmenityMenu';
import { SlotFooter } from '../../features/bookings/SlotFooter';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCurrentTime } from '../../hooks/useCurrentTime';

// Slots start, and other residents book, while this screen is open.
const POLLING_INTERVAL_MS = 60_000;

function ArchivedAmenity({ amenity }) {
  const [restoreAmenity] = useRestoreAmenityMutation();
  const [runRestore, isRestoring] = useAction(() => restoreAmenity(amenity.id).unwrap(), {
    successMessage: 'Amenity restored',
  });
  return (
    <AmenityHero
      amenity={amenity}
      footer={<Button label="Restore amenity" icon="restore" isBusy={isRestoring} onPress={runRestore} />}
    >
      <EmptyState
        artwork={<DeckChairArtwork />}
        title="This amenity is archived"
        hint="Residents cannot see or book it."
      />
    </AmenityHero>
  );
}

function BookableAmenity({ amenity, onRefresh }) {
  const user = useCurrentUser();
  const { timeZone } = useBuilding();
  const isFocused = useIsFocused();
  const now = useCurrentTime(POLLING_INTERVAL_MS);
  const openMenu = useAmenityMenu(amenity);
  const { firstDate, lastDate, defaultDate } = getBookableDates(amenity, timeZone, now);
  const [selectedDate, setSelectedDate] = useState(defaultDate);
  // The range moves at midnight, and when a manager edits the amenity.
  const date = selectedDate >= firstDate && selectedDate <= lastDate ? selectedDate : defaultDate;
  const [selectedStart, setSelectedStart] = useState(null);
  const slotQuery = useCachedQuery(
    amenityApi.endpoints.listSlots,
    { amenityId: amenity.id, date },
    // Skipping while covered makes the query run again on return, when a hold may have expired.
    { pollingInterval: POLLING_INTERVAL_MS, skip: !isFocused },
  );
  const selectedSlot = slotQuery.data?.items.find((slot) => slot.available && slot.start === selectedStart);
  const closures = isManager(user) ? amenity.closures : listClosuresOnDate(amenity, date, timeZone);

  return (
    <AmenityHero
      amenity={amenity}
      headerAction={
        isManager(user) && { icon: 'dots-horizontal', label: 'Manage amenity', onPress: openMenu }
      }
      offlineHint="Reconnect to book"
      onRefresh={() => Promise.all([onRefresh(), slotQuery.refetch()])}
      footer={
        <SlotFooter
          amenity={amenity}
          slot={selectedSlot}
          restriction={slotQuery.data?.restriction}
          now={now}
        />
      }
    >
      <DayStrip
        firstDate={firstDate}
        lastDate={lastDate}
        today={getCalendarDate(now, timeZone)}
        value={date}
        onChange={setSelectedDate}
        isDateClosed={(stripDate) => isClosedOnDate(amenity, stripDate, timeZone)}
      />
      {closures.map((closure) => (
        <ClosureNotice key={closure.id} closure={closure} />
      ))}
      <SectionHeading title="Start time" />
      <SlotGrid
        query={slotQuery}
        capacity={amenity.capacity}
        selectedStart={selectedStart}
        onSelect={setSelectedStart}
      />
    </AmenityHero>
  );
}

export function AmenityScreen({ route }) {
  const query = useCachedQuery(amenityApi.endpoints.getAmenity, route.params.id);
  return (
    <QueryScreen title="Amenity" query={query}>
      {(amenity) =>
        amenity.archived ? (
          <ArchivedAmenity amenity={amenity} />
        ) : (
          <BookableAmenity key={amenity.id} amenity={amenity} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
