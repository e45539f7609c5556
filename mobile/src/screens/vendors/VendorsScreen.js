import { isManager } from '@fanlight/contracts/roles';
import { useState } from 'react';
import { PagedList } from '../../components/lists/PagedList';
import { SectionFilters } from '../../components/SectionFilters';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { StorefrontArtwork } from '../../features/vendors/StorefrontArtwork';
import { vendorApi } from '../../features/vendors/vendorApi';
import { VendorCard } from '../../features/vendors/VendorCard';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';

function renderVendor(vendor) {
  return <VendorCard vendor={vendor} />;
}

function getCategory(vendor) {
  return vendor.category;
}

function buildCategoryOptions(categories) {
  return [
    { value: null, label: 'All' },
    ...categories.map((category) => ({ value: category, label: category })),
  ];
}

export function VendorsScreen({ navigation }) {
  const canEdit = isManager(useCurrentUser());
  const [category, setCategory] = useState(null);
  const list = useCachedList(vendorApi.endpoints.listVendors, { category });
  const categories = useLastDefinedValue(list.firstPage?.categories) ?? [];
  const addAction = canEdit && { label: 'Add vendor', onPress: () => navigation.navigate('VendorForm') };

  // A category disappears with its last vendor.
  if (category !== null && !list.isFetching && !categories.includes(category)) {
    setCategory(null);
  }

  return (
    <>
      {categories.length > 1 && (
        <SectionFilters options={buildCategoryOptions(categories)} value={category} onChange={setCategory} />
      )}
      <PagedList
        key={category}
        list={list}
        layout="cards"
        renderItem={renderVendor}
        getSectionTitle={getCategory}
        floatingAction={addAction}
        empty={{
          artwork: <StorefrontArtwork />,
          title: 'No vendors yet',
          hint: canEdit
            ? 'Add local businesses and their deals.'
            : 'Local deals for residents will appear here.',
          action: addAction,
        }}
      />
    </>
  );
}
