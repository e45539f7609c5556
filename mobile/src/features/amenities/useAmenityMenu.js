import { useNavigation } from '@react-navigation/native';
import { useSheets } from '../../components/sheets/SheetProvider';
import { announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useArchiveAmenityMutation, useLazyListAffectedBookingsQuery } from './amenityApi';
import { describeAffectedBookings } from './amenityLabels';

const MENU_OPTIONS = [
  {
    value: 'edit',
    label: 'Edit details',
    description: 'Picture, rules, hours and fee',
    icon: 'pencil-outline',
  },
  {
    value: 'close',
    label: 'Close for a period',
    description: 'For repairs, cleaning or an event',
    icon: 'calendar-lock-outline',
    tone: 'warning',
  },
  {
    value: 'archive',
    label: 'Archive',
    description: 'Hide it from residents',
    icon: 'archive-outline',
    tone: 'danger',
  },
];

/** Returns the function that opens a manager's actions for `amenity`. */
export function useAmenityMenu(amenity) {
  const navigation = useNavigation();
  const { currency } = useBuilding();
  const { chooseOption, confirmAction } = useSheets();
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

  return async function openMenu() {
    const choice = await chooseOption({ title: amenity.name, options: MENU_OPTIONS });
    if (choice === 'edit') {
      navigation.navigate('AmenityForm', { amenity });
    } else if (choice === 'close') {
      navigation.navigate('AmenityClosure', { amenity });
    } else if (choice === 'archive') {
      await confirmAndArchive();
    }
  };
}
