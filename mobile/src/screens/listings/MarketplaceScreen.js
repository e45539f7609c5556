import { useState } from 'react';
import { FilterPills } from '../../components/FilterPills';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { listingApi } from '../../features/listings/listingApi';
import { ListingTile } from '../../features/listings/ListingTile';
import { MarketStallArtwork } from '../../features/listings/MarketStallArtwork';
import { useCachedList } from '../../hooks/useCachedQuery';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'free', label: 'Free' },
  { value: 'mine', label: 'My listings' },
];

const EMPTY_TEXTS_BY_FILTER = {
  all: { title: 'Nothing for sale yet', hint: 'Your buyer may be one floor away.' },
  free: { title: 'No giveaways right now', hint: 'List something at 0 to give it away.' },
  mine: { title: 'You have no listings', hint: 'Sell or give away what you no longer need.' },
};

function renderListing(listing) {
  return <ListingTile listing={listing} />;
}

export function MarketplaceScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const list = useCachedList(listingApi.endpoints.listListings, { filter, search });
  const sellAction = { label: 'Sell an item', onPress: () => navigation.navigate('ListingForm') };

  return (
    <>
      <ScreenHeader isTabRoot title="Marketplace">
        <SearchField placeholder="Search listings" onSearch={setSearch} />
        <FilterPills options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </ScreenHeader>
      <OfflineBanner />
      <PagedList
        key={filter}
        list={list}
        layout="grid"
        renderItem={renderListing}
        floatingAction={sellAction}
        empty={
          search
            ? describeEmptySearch(search)
            : { ...EMPTY_TEXTS_BY_FILTER[filter], artwork: <MarketStallArtwork />, action: sellAction }
        }
      />
    </>
  );
}
