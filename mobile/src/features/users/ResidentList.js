import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { useCachedList } from '../../hooks/useCachedQuery';
import { PeopleArtwork } from './PeopleArtwork';
import { userApi } from './userApi';

const NO_RESIDENTS = {
  artwork: <PeopleArtwork />,
  title: 'No residents yet',
  hint: 'Approved residents appear here.',
};

/** The active people who live in a unit, for staff. `renderResident` must be a stable function. */
export function ResidentList({ search, renderResident }) {
  const list = useCachedList(userApi.endpoints.listResidents, { search });
  return (
    <PagedList
      list={list}
      renderItem={renderResident}
      empty={search ? describeEmptySearch(search) : NO_RESIDENTS}
    />
  );
}
