import { useNavigation } from '@react-navigation/native';
import { useActionMenu } from '../../components/sheets/useActionMenu';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useBlockItem } from '../blocks/useBlockItem';
import { useModerationItem } from '../moderation/useModerationItem';
import { useCurrentUser } from '../session/sessionSlice';
import { useDeleteListingMutation } from './listingApi';

const DELETE_CONFIRMATION = {
  title: 'Delete this listing?',
  message: 'You can still read your conversations about it. This cannot be undone.',
  confirmLabel: 'Yes, delete it',
  cancelLabel: 'Keep listing',
  isDestructive: true,
};

function useSellerItems(listing) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [deleteListing] = useDeleteListingMutation();
  const [confirmDeletion] = useAction(
    async () => {
      await deleteListing(listing.id).unwrap();
      closeScreen();
    },
    { confirmation: DELETE_CONFIRMATION, successMessage: 'Listing deleted' },
  );
  const openForm = () => navigation.navigate('ListingForm', { listing });

  return [
    { label: 'Edit listing', icon: 'pencil-outline', onSelect: openForm },
    { label: 'Delete listing', icon: 'trash-can-outline', tone: 'danger', onSelect: confirmDeletion },
  ];
}

/** Returns `openMenu`. */
export function useListingMenu(listing) {
  const user = useCurrentUser();
  const closeScreen = useCloseScreen();
  const sellerItems = useSellerItems(listing);
  const moderationItem = useModerationItem({ ...listing, targetType: 'listing', author: listing.seller });
  const blockItem = useBlockItem(listing.seller, { onBlocked: closeScreen });
  return useActionMenu(
    'Listing options',
    listing.sellerId === user.id ? sellerItems : [moderationItem, blockItem],
  );
}
