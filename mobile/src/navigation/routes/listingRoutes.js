import { ListingFormScreen } from '../../screens/listings/ListingFormScreen';
import { ListingScreen } from '../../screens/listings/ListingScreen';

export const LISTING_ROUTES = [
  { name: 'Listing', component: ListingScreen },
  { name: 'ListingForm', component: ListingFormScreen },
];
