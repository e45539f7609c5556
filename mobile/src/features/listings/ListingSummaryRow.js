import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { radii } from '../../styles/tokens';
import { formatCost } from '../../utils/moneyFormat';
import { joinDetails } from '../../utils/textFormat';
import { CONDITION_LABELS, getListingStatusPill } from './listingLabels';
import { ListingThumbnail } from './ListingThumbnail';

/** A card that opens `listing`, which is `{ id, title, priceCents, condition, status, thumbnailUrl }`. */
export function ListingSummaryRow({ listing }) {
  const navigation = useNavigation();
  const { currency } = useBuilding();
  const openListing = () => navigation.navigate('Listing', { id: listing.id });

  return (
    <RowGroup>
      <ItemRow
        leading={<ListingThumbnail url={listing.thumbnailUrl} style={styles.thumbnail} />}
        title={listing.title}
        subtitle={joinDetails(formatCost(listing.priceCents, currency), CONDITION_LABELS[listing.condition])}
        status={getListingStatusPill(listing)}
        onPress={listing.status === 'removed' ? undefined : openListing}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 50, borderRadius: radii.control },
});
