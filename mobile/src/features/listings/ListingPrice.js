import { AppText } from '../../components/AppText';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, tones } from '../../styles/tokens';
import { formatListingPrice } from './listingLabels';

function getPriceColor({ status, priceCents }) {
  if (status === 'sold') {
    return colors.secondaryText;
  }
  return priceCents === 0 ? tones.success.text : colors.primary;
}

export function ListingPrice({ listing, variant }) {
  const { currency } = useBuilding();
  return (
    <AppText variant={variant} color={getPriceColor(listing)}>
      {formatListingPrice(listing.priceCents, currency)}
    </AppText>
  );
}
