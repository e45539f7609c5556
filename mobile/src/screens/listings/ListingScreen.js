import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Caption } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { ItemRow } from '../../components/ItemRow';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { StatusPill } from '../../components/StatusPill';
import { listingApi } from '../../features/listings/listingApi';
import { ListingFooter } from '../../features/listings/ListingFooter';
import { ListingGallery } from '../../features/listings/ListingGallery';
import { useListingMenu } from '../../features/listings/useListingMenu';
import { UnderReviewNotice } from '../../features/moderation/UnderReviewNotice';
import { Byline } from '../../features/people/Byline';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';

const GALLERY_ASPECT_RATIO = 1.15;

function ListingHeading({ listing }) {
  const { timeZone } = useBuilding();
  return (
    <View style={styles.heading}>
      {listing.status === 'sold' && <StatusPill label="Sold" icon="tag-check-outline" />}
      <AppText role="heading" variant="display">
        {listing.title}
      </AppText>
      <Caption>Listed {formatDayAndTimeInSentence(listing.createdAt, timeZone)}</Caption>
    </View>
  );
}

function PickupRow({ listing }) {
  return listing.priceCents === 0 ? (
    <ItemRow
      icon="gift-outline"
      tone="success"
      title="Free to a neighbor"
      subtitle="Arrange pickup by message"
    />
  ) : (
    <ItemRow
      icon="handshake-outline"
      title="Payment at pickup"
      subtitle="Between neighbors, not through the app"
    />
  );
}

function ListingDetails({ listing, onRefresh }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const openMenu = useListingMenu(listing);
  const heroHeight = Math.round(width / GALLERY_ASPECT_RATIO);

  return (
    <HeroScreen
      title={listing.title}
      hero={
        <ListingGallery
          key={listing.photoIds.join()}
          urls={listing.photoUrls}
          height={heroHeight + insets.top}
        />
      }
      heroHeight={heroHeight}
      headerAction={{ icon: 'dots-horizontal', label: 'Listing options', onPress: openMenu }}
      footer={<ListingFooter listing={listing} />}
      onRefresh={onRefresh}
    >
      <ListingHeading listing={listing} />
      {listing.hidden && <UnderReviewNotice />}
      {listing.description !== '' && <AppText selectable>{listing.description}</AppText>}
      <Divider />
      <View>
        <Byline person={listing.seller} detail="Seller" />
        {listing.status === 'active' && !listing.hidden && <PickupRow listing={listing} />}
      </View>
    </HeroScreen>
  );
}

export function ListingScreen({ route }) {
  // The item can be sold while the buyer is in its thread.
  const query = useCachedQuery(listingApi.endpoints.getListing, route.params.id, { staleAfterMs: 0 });
  return (
    <QueryScreen title="Listing" query={query}>
      {(listing) => <ListingDetails listing={listing} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.xs },
});
