import { useNavigation } from '@react-navigation/native';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useActionMenu } from '../../components/sheets/useActionMenu';
import { announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useArchiveAmenityMutation, useLazyListAffectedBookingsQuery } from './amenityApi';
import { describeAffectedBookings } from './amenityLabels';

/** Returns the function that opens a manager's actions for `amenity`. */
export function useAmenityMenu(amenity) {
  const navigation = useNavigation();
  const { currency } = useBuilding();
  const { confirmAction } = useSheets();
  const [listAffectedBookings] = useLazyListAffectedBookingsQuery();
  const [archiveAmenity] = useArchiveAmenityMutation();

  const [confirmAndArchive] = useAction(async () => {
    const { totals } = await listAffectedBookings({ amenityId: amenity.id }).unwrap();
    const isConfirmed = await confirmAction({
      title: `Archive ${amenity.name}?`,
      message: `${describeAffectedBookings(totals, currency)} You can restore the amenity later.`,
      confirmLabel: 'Archive amenity',
      isDestructive: true,
    });
    if (isConfirmed) {
      await archiveAmenity(amenity.id).unwrap();
      announceSuccess('Amenity archived');
    }
  });

  return useActionMenu(amenity.name, [
    {
      label: 'Edit details',
      description: 'Picture, rules, hours and fee',
      icon: 'pencil-outline',
      onSelect: () => navigation.navigate('AmenityForm', { amenity }),
    },
    {
      label: 'Close for a period',
      description: 'For repairs, cleaning or an event',
      icon: 'calendar-lock-outline',
      tone: 'warning',
      onSelect: () => navigation.navigate('AmenityClosure', { amenity }),
    },
    {
      label: 'Archive',
      description: 'Hide it from residents',
      icon: 'archive-outline',
      tone: 'danger',
      onSelect: confirmAndArchive,
    },
  ]);
}
