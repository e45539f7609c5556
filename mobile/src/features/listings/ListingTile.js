import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useBuilding } from '../../hooks/useAppContext';
import { radii, spacing } from '../../styles/tokens';
import { formatCost } from '../../utils/moneyFormat';
import { joinDetails } from '../../utils/textFormat';
import { formatAge } from '../../utils/timeFormat';
import { CONDITION_LABELS, getListingStatusPill, getPriceColor } from './listingLabels';
import { ListingThumbnail } from './ListingThumbnail';

export function ListingTile({ listing }) {
  const navigation = useNavigation();
  const { currency, timeZone } = useBuilding();
  const statusPill = getListingStatusPill(listing);

  return (
    <Panel onPress={() => navigation.navigate('Listing', { id: listing.id })} style={styles.tile}>
      <ListingThumbnail url={listing.thumbnailUrls[0]} style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="heading" color={getPriceColor(listing)}>
          {formatCost(listing.priceCents, currency)}
        </AppText>
        <AppText variant="control" numberOfLines={1}>
          {listing.title}
        </AppText>
        <Caption numberOfLines={1}>
          {joinDetails(CONDITION_LABELS[listing.condition], formatAge(listing.createdAt, timeZone))}
        </Caption>
      </View>
      {statusPill && <StatusPill {...statusPill} style={styles.statusPill} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, padding: 0 },
  thumbnail: { aspectRatio: 1.15, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  details: { gap: 1, padding: spacing.md, paddingTop: 10 },
  statusPill: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
