import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ActionSummary } from '../../components/layout/ActionSummary';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { formatCost } from '../../utils/moneyFormat';
import { useStartConversationMutation } from '../conversations/conversationApi';
import { useCurrentUser } from '../session/sessionSlice';
import { listingApi, useMarkListingSoldMutation, useRelistListingMutation } from './listingApi';
import { CONDITION_LABELS, getPriceColor } from './listingLabels';

function MessageSellerButton({ listing }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [startConversation] = useStartConversationMutation();
  const [openThread, isOpening] = useAction(async () => {
    try {
      const { id } = await startConversation({ listingId: listing.id }).unwrap();
      navigation.navigate('Thread', { id });
    } catch (error) {
      // The listing can have been sold or removed since it was loaded.
      dispatch(listingApi.util.invalidateTags(['Listing']));
      throw error;
    }
  });
  return <Button label="Message seller" isBusy={isOpening} onPress={openThread} />;
}

function MarkSoldButton({ listing }) {
  const [markListingSold] = useMarkListingSoldMutation();
  const [confirmSale, isSaving] = useAction(() => markListingSold(listing.id).unwrap(), {
    successMessage: 'Marked as sold',
    confirmation: {
      title: 'Mark this as sold?',
      message: 'It will leave the marketplace, and neighbors can no longer message you about it.',
      confirmLabel: 'Yes, it is sold',
    },
  });
  return <Button label="Mark as sold" icon="check" isBusy={isSaving} onPress={confirmSale} />;
}

function RelistButton({ listing }) {
  const [relistListing] = useRelistListingMutation();
  const [relistItem, isSaving] = useAction(() => relistListing(listing.id).unwrap(), {
    successMessage: 'Back in the marketplace',
  });
  return <Button label="List again" icon="refresh" variant="tinted" isBusy={isSaving} onPress={relistItem} />;
}

function MainAction({ listing }) {
  const user = useCurrentUser();
  const isSold = listing.status === 'sold';
  if (listing.sellerId === user.id) {
    return isSold ? <RelistButton listing={listing} /> : <MarkSoldButton listing={listing} />;
  }
  if (isSold) {
    return <Notice tone="neutral" icon="tag-check-outline" message="This item has been sold." />;
  }
  if (listing.hidden) {
    return <Notice tone="neutral" icon="message-off-outline" message="Messages are paused." />;
  }
  return <MessageSellerButton listing={listing} />;
}

export function ListingFooter({ listing }) {
  const { currency } = useBuilding();
  return (
    <ActionSummary
      title={formatCost(listing.priceCents, currency)}
      titleColor={getPriceColor(listing)}
      caption={CONDITION_LABELS[listing.condition]}
    >
      <MainAction listing={listing} />
    </ActionSummary>
  );
}
